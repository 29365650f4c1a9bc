import { cva } from "class-variance-authority";
import { View } from "react-native";

import { classes } from "./class-names";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";
import type { ColourToken } from "./use-colour";

/** `primary` is the one near-white control of a screen. */
type Variant = "primary" | "secondary" | "quiet" | "danger";

const surface = cva("flex-row items-center justify-center active:opacity-60", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "border border-line bg-card",
      quiet: "",
      danger: "border border-red/30 bg-red/10",
    },
    disabled: { true: "opacity-40" },
  },
});

const ink: Record<Variant, { token: ColourToken; text: string }> = {
  primary: { token: "on-primary", text: "text-on-primary" },
  secondary: { token: "ink", text: "text-ink" },
  quiet: { token: "ink", text: "text-ink" },
  danger: { token: "red", text: "text-red" },
};

type Props = Omit<TappableProps, "children"> & { label: string; variant?: Variant };

export function Button({
  label,
  icon,
  variant = "secondary",
  className,
  ...props
}: Props & { icon?: IconName }) {
  const look = surface({ variant, disabled: props.disabled });
  return (
    <Tappable
      role="button"
      className={classes(look, "min-h-11 gap-2 rounded-lg px-4 py-2", className)}
      {...props}
    >
      {icon && <Icon name={icon} size={16} colour={ink[variant].token} />}
      <Text variant="label" className={classes("shrink text-center", ink[variant].text)}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A round button whose label is for screen readers. */
export function IconButton({
  label,
  icon,
  filled,
  variant = "secondary",
  className,
  ...props
}: Props & { icon: IconName; filled?: boolean }) {
  const look = surface({ variant, disabled: props.disabled });
  return (
    <Tappable
      role="button"
      aria-label={label}
      className={classes("size-11 items-center justify-center", className)}
      {...props}
    >
      {({ pressed }) => (
        <View className={classes(look, "size-[38px] rounded-full", pressed && "opacity-60")}>
          <Icon name={icon} filled={filled} size={filled ? 15 : 18} colour={ink[variant].token} />
        </View>
      )}
    </Tappable>
  );
}
