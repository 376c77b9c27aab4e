// fontkit reads table names with `new TextDecoder('ascii')` from the moment it is imported, and the
// decoder that Expo gives Hermes throws for anything but UTF-8, of which ASCII is a subset.
const runtime = globalThis as unknown as { TextDecoder: new (label?: string, options?: object) => object };

try {
  new runtime.TextDecoder('ascii');
} catch {
  runtime.TextDecoder = class extends runtime.TextDecoder {
    constructor(label?: string, options?: object) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
}
