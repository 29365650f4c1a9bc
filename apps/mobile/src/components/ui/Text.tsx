import { useSelector } from "@legendapp/state/react";
import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";

import { textShadow$ } from "@/state/settings/appearance";

import { classes } from "./class-names";

const textClasses = cva("", {
  variants: {
    variant: {
      title: "text-[17px] font-bold text-ink",
      label: "text-[15px] font-semibold text-ink",
      body: "text-[15px] text-ink",
      note: "text-[13px] text-muted",
      code: "font-mono text-[14px] text-ink",
      meta: "font-mono text-[12px] text-muted",
    },
  },
  defaultVariants: { variant: "body" },
});

export function Text({
  variant,
  className,
  style,
  ...props
}: TextProps & VariantProps<typeof textClasses>) {
  const shadow = useSelector(textShadow$);
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={classes(textClasses({ variant }), className)}
      style={[shadow, style]}
      {...props}
    />
  );
}
