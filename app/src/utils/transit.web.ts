export const transit = {
  adopt: (uri: string) => uri,
  remove: (uri: string) => URL.revokeObjectURL(uri),
  // A browser's copies end with the page.
  sweep() {},
};
