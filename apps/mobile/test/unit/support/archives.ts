import { zipSync, type ZipOptions } from "fflate";

import { extractZip } from "@/lib/zip/extract";

/** Each holds a.rb, as Info-ZIP writes it with -fz, to a pipe, and with -P. */
export const infoZip = {
  zip64:
    "UEsDBC0AAAAAAE89Jl4WcvZB//////////8EABQAYS5yYgEAEAAHAAAAAAAAAAcAAAAAAAAAcHV0cyAxClBLAQIeAy0AAAAAAE89Jl4WcvZBBwAAAP////8EAAwAAAAAAAEAAACkgQAAAABhLnJiAQAIAAcAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD4AAAAAAAAAPQAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAAAFBLBQYAAAAAAQABAD4AAAD/////AAA=",
  piped:
    "UEsDBBQACAAIAE89Jl4AAAAAAAAAAAcAAAAEAAAAYS5yYisoLSlWMOQCAFBLBwgWcvZBCQAAAAcAAABQSwECHgMUAAgACABPPSZeFnL2QQkAAAAHAAAABAAAAAAAAAABAAAApIEAAAAAYS5yYlBLBQYAAAAAAQABADIAAAA7AAAAAAA=",
  encrypted:
    "UEsDBAoACQAAAE89Jl4WcvZBEwAAAAcAAAAEAAAAYS5yYkWJzj6DxDPNCiXiif24IwqUnClQSwcIFnL2QRMAAAAHAAAAUEsBAh4DCgAJAAAATz0mXhZy9kETAAAABwAAAAQAAAAAAAAAAQAAAKSBAAAAAGEucmJQSwUGAAAAAAEAAQAyAAAARQAAAAAA",
};

export function zipOf(files: Record<string, string | Uint8Array>, options?: ZipOptions): Buffer {
  const entries = Object.entries(files).map(([path, bytes]) => [path, Buffer.from(bytes)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

/** Where the first entry of the central directory starts. */
export const firstEntry = (zip: Buffer) => zip.indexOf("PK\x01\x02", 0, "latin1");

/** Extracts in memory. `seen` keeps what was written, also when it throws. */
export function extraction(zip: Uint8Array, name = "archive") {
  const seen = {
    folders: [] as string[],
    files: {} as Record<string, Buffer>,
    written: 0,
    progress: [] as number[],
  };
  const controller = new AbortController();
  const result = extractZip(
    {
      size: zip.length,
      read: async (at, count) => new Uint8Array(zip.subarray(at, at + count)),
      close() {},
    },
    {
      makeFolder: (path) => void seen.folders.push(path),
      async write(path, chunks) {
        const parts = [];
        for await (const chunk of chunks) {
          seen.written += chunk.length;
          parts.push(chunk);
        }
        seen.files[path] = Buffer.concat(parts);
      },
    },
    { name, signal: controller.signal, onProgress: (fraction) => seen.progress.push(fraction) },
  );
  return { seen, result, cancel: () => controller.abort() };
}

/** The text of each extracted file, by its path. */
export async function extracted(zip: Uint8Array, name?: string) {
  const { seen, result } = extraction(zip, name);
  await result;
  return Object.fromEntries(Object.entries(seen.files).map(([path, bytes]) => [path, `${bytes}`]));
}
