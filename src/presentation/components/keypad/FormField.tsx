import { useContext, useEffect, useRef } from 'react';
import { InputTile, type InputHandle, type InputTileProps } from '../../../design-system';
import { FieldRegistryContext } from './fieldRegistry';

interface Props extends Omit<InputTileProps, 'ref'> {
  /** Unique on the page. Previous and Next follow it; gaps are allowed. */
  index: number;
  /** Shown on the keypad toolbar. */
  name: string;
}

/** An input that the page's keypad toolbar can reach. */
export function FormField({ index, name, onFocus, ...tileProps }: Props) {
  const registry = useContext(FieldRegistryContext);
  const inputRef = useRef<InputHandle>(null);
  useEffect(() => registry.register(index, { focus: () => inputRef.current?.focus() }), [registry, index]);

  return (
    <InputTile
      {...tileProps}
      ref={inputRef}
      onFocus={(event) => {
        registry.setFocusedField({ index, name });
        onFocus?.(event);
      }}
    />
  );
}
