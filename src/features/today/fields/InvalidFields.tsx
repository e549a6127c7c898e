import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type RefObject,
  type SetStateAction,
} from 'react';
import type { TextInput } from 'react-native';

interface InvalidField {
  label: string;
  inputRef: RefObject<TextInput | null>;
}

const FieldsContext = createContext<readonly InvalidField[]>([]);
const SetFieldsContext = createContext<Dispatch<SetStateAction<InvalidField[]>>>(() => undefined);

/** Tracks the number fields of a card whose text is not saved, so that the card is not reported as saved. */
export function InvalidFieldsProvider({ children }: { children: ReactNode }): ReactElement {
  const [fields, setFields] = useState<InvalidField[]>([]);
  return (
    <SetFieldsContext value={setFields}>
      <FieldsContext value={fields}>{children}</FieldsContext>
    </SetFieldsContext>
  );
}

export function useInvalidFields(): readonly InvalidField[] {
  return useContext(FieldsContext);
}

/** Lists the field in `useInvalidFields` while `isInvalid`. */
export function useReportInvalidField(isInvalid: boolean, { label, inputRef }: InvalidField): void {
  const setFields = useContext(SetFieldsContext);
  useEffect(() => {
    if (!isInvalid) return;
    const field = { label, inputRef };
    setFields((fields) => [...fields, field]);
    return () => setFields((fields) => fields.filter((other) => other !== field));
  }, [inputRef, isInvalid, label, setFields]);
}
