/** For lists as long as a whole history, where `flatMap` is many times slower. */
export const joined = <Item>(lists: Item[][]) => Array<Item>().concat(...lists);
