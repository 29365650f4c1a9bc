/** The bundled monospaced font's family. `global.css` names it too, as `font-mono`. */
export const MONO_FONT = "GeistMono";
