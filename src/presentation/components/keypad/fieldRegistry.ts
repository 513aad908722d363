import { createContext } from 'react';
import type { InputHandle } from '../../../design-system';

interface FocusedField {
  index: number;
  /** Shown on the keypad toolbar. */
  name: string;
}

/** The mounted inputs of one page, by their index in the order that Previous and Next follow. */
export class FieldRegistry {
  private readonly inputs = new Map<number, InputHandle>();
  private readonly listeners = new Set<() => void>();
  private focusedField: FocusedField | null = null;
  private pendingFocusIndex: number | null = null;

  /** Returns a function that removes the input. */
  register(index: number, input: InputHandle): () => void {
    this.inputs.set(index, input);
    if (this.pendingFocusIndex === index) this.focus(index);
    return () => void this.inputs.delete(index);
  }

  /** An input that is not mounted yet takes the focus when it registers. */
  focus(index: number): void {
    const input = this.inputs.get(index);
    this.pendingFocusIndex = input ? null : index;
    input?.focus();
  }

  findAdjacentIndexes(index: number): { previousIndex?: number; nextIndex?: number } {
    const indexes = [...this.inputs.keys()].sort((first, second) => first - second);
    return {
      previousIndex: indexes.filter((candidate) => candidate < index).pop(),
      nextIndex: indexes.find((candidate) => candidate > index),
    };
  }

  setFocusedField(field: FocusedField): void {
    this.focusedField = field;
    this.listeners.forEach((listener) => listener());
  }

  /** The field that last had the focus. */
  readonly getFocusedField = (): FocusedField | null => this.focusedField;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

export const FieldRegistryContext = createContext(new FieldRegistry());
