import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;

export const newKey = () => randomBytes(KEY_BYTES);

/** Nonce, ciphertext and tag. It opens only with the same key and `owner`. */
export function encrypt(key: Buffer, owner: string, plain: Uint8Array) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(owner.toLowerCase()));
  const body = cipher.update(plain);
  cipher.final();
  return Buffer.concat([nonce, body, cipher.getAuthTag()]);
}

export function decrypt(key: Buffer, owner: string, sealed: Uint8Array) {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(Buffer.from(owner.toLowerCase()));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

declare const holds: unique symbol;
/** The ciphertext of a `Value`. Only a vault makes one. */
export type Sealed<Value> = Buffer & { readonly [holds]: Value };

/** Encrypts with one practice's key. Each value is bound to its row's id. */
export const vaultOf = (key: Buffer) => ({
  seal: <Value>(rowId: string, value: Value) =>
    encrypt(key, rowId, Buffer.from(JSON.stringify(value))) as Sealed<Value>,
  open: <Value>(rowId: string, sealed: Sealed<Value>) =>
    JSON.parse(decrypt(key, rowId, sealed).toString()) as Value,
  sealBytes: (rowId: string, bytes: Uint8Array) =>
    encrypt(key, rowId, bytes) as Sealed<Uint8Array>,
  openBytes: (rowId: string, sealed: Sealed<Uint8Array>): Buffer =>
    decrypt(key, rowId, sealed),
});

export type Vault = ReturnType<typeof vaultOf>;
