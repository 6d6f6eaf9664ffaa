import { text } from '@/locales';

interface TextRules {
  validate: (value: string) => string | true;
}

/** react-hook-form's `required` accepts text that has only spaces. */
export function requireText(message: string): TextRules {
  return { validate: (value) => value.trim() !== '' || message };
}

export const NAME_RULES = requireText(text.planner.nameRequired);

export function isSameText(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** `originalText` stays valid, because an import can create records that share it. */
export function requireUniqueText(
  usedTexts: string[],
  originalText: string | undefined,
  messages = { required: text.planner.nameRequired, inUse: text.planner.nameInUse },
): TextRules {
  return {
    validate(value) {
      if (value.trim() === '') {
        return messages.required;
      }
      const isUnchanged = originalText !== undefined && isSameText(value, originalText);
      return isUnchanged || !usedTexts.some((used) => isSameText(used, value)) || messages.inUse;
    },
  };
}
