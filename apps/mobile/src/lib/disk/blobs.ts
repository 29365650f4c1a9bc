import { fromBase64, toBase64 } from "@workbench/ruby-runtime/project";

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
export const blobOf = (bytes: Uint8Array) => new Blob([bytes as BlobPart]);

export const base64Of = async (blob: Blob) => toBase64(await bytesOf(blob));
export const blobOfBase64 = (base64: string) => blobOf(fromBase64(base64));
