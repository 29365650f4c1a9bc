import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import type { SheetProps } from "@/components/ui/SheetBody";
import { Text } from "@/components/ui/Text";
import { useSubmit } from "@/components/ui/use-submit";

type FormProps = {
  label: string;
  action: string;
  initial?: string;
  placeholder?: string;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
  testID?: string;
  onChange?: (name: string) => void;
  /** A refusal is shown beside the field, and the typed name stays. */
  onSubmit: (name: string) => Promise<unknown>;
};

function NameForm({ label, action, initial = "", onChange, onSubmit, ...field }: FormProps) {
  const [name, setName] = useState(initial);
  const { submit, error, clearError } = useSubmit(() => onSubmit(name));
  return (
    <>
      <Text variant="note">{label}</Text>
      <View className="flex-row items-start gap-2">
        <Field
          testID="file-name-input"
          {...field}
          label={label}
          labelHidden
          className="flex-1"
          value={name}
          error={error}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(text) => {
            setName(text);
            onChange?.(text);
            clearError();
          }}
          onSubmitEditing={submit}
        />
        <Button label={action} variant="primary" className="min-h-[46px]" onPress={submit} />
      </View>
    </>
  );
}

type Props = FormProps & Pick<SheetProps, "title" | "subtitle" | "onClose" | "children">;

/** A sheet that asks for a name. The field and its button stay in view, however little room is left. */
export function NameSheet({ title, subtitle, onClose, children, ...form }: Props) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} footer={<NameForm {...form} />}>
      {children}
    </Sheet>
  );
}
