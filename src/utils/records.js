import { uuid } from 'expo-modules-core';

/** The app chooses each record's id, so that a repeated create makes no second record. */
export function generateId() {
  return uuid.v4();
}

/** Returns only the fields that differ, so that an edit never undoes a colleague's other edit. */
export function getChangedFields(original, edited) {
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== original[name]),
  );
}
