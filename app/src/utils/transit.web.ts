export const transit = {
  adopt: (uri: string) => uri,
  remove: (uri: string) => URL.revokeObjectURL(uri),
  /** A printed frame stays behind where the browser never says that printing has ended. */
  sweep: () => document.querySelector('iframe.printed')?.remove(),
};
