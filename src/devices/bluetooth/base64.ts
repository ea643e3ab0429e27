declare function atob(base64: string): string;

export const fromBase64 = (base64: string | null | undefined): Uint8Array =>
  Uint8Array.from(atob(base64 ?? ''), character => character.charCodeAt(0));
