import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

// Moving between fields blurs one before it focuses the next, and the keypad must not blink in between.
const HANDOVER_MS = 200;

/**
 * Links one form's fields to its keypad. A field is `{ name, layout, edit, focus, blur, anchor }`, `active`
 * is the one being typed into, and Next follows the names in `order`.
 */
export function createKeypadStore() {
  const fields = new Map();
  let handover;

  const actions = (set, get) => ({
    register(field) {
      fields.set(field.name, field);
      return () => {
        fields.delete(field.name);
        if (get().active === field) set({ active: null });
      };
    },
    enter(field) {
      clearTimeout(handover);
      set({ active: field });
    },
    leave(field) {
      if (get().active !== field) return;
      clearTimeout(handover);
      handover = setTimeout(() => set({ active: null }), HANDOVER_MS);
    },
    close() {
      const { active } = get();
      set({ active: null });
      active?.blur();
    },
    focus: (name) => fields.get(name).focus(),
    next() {
      const { active, order } = get();
      const following = order.slice(order.indexOf(active?.name) + 1).find((name) => fields.has(name));
      return following ? get().actions.focus(following) : get().actions.close();
    },
    swapKeyboard: () => set((state) => ({ usesSystemKeyboard: !state.usesSystemKeyboard })),
  });

  return createStore((set, get) => ({
    active: null,
    order: [],
    usesSystemKeyboard: false,
    actions: actions(set, get),
  }));
}

export const KeypadContext = createContext(null);

export const useKeypad = (select) => useStore(use(KeypadContext), select);

export const useIsTyping = () => useKeypad((state) => state.active !== null);
