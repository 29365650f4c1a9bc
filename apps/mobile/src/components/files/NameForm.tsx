import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";

import { useSubmit } from "./use-submit";

type Props = {
  label: string;
  action: string;
  initial?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** A refusal is shown beside the field, and the typed name stays. */
  onSubmit: (name: string) => Promise<unknown>;
};

/** The name field and the main button of a sheet. */
export function NameForm({ action, initial = "", onSubmit, ...field }: Props) {
  const [name, setName] = useState(initial);
  const { submit, error, clearError } = useSubmit(() => onSubmit(name));
  return (
    <>
      <Field
        {...field}
        testID="file-name-input"
        value={name}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
        onSubmitEditing={submit}
      />
      <Button label={action} variant="primary" onPress={submit} />
    </>
  );
}
