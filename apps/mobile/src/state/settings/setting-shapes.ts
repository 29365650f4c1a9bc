import { z } from "zod";

export const hexColourSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const colour = (fallback: string) => hexColourSchema.catch(fallback);

/** An object whose fields all `.catch`, so that a bad field resets only itself. */
export function eachOrDefault<Shape extends z.ZodRawShape>(shape: Shape) {
  const object = z.object(shape);
  return object.catch(() => object.parse({}));
}
