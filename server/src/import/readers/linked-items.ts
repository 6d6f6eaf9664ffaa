import type { Schedule, ScheduleDocument } from '../schedule';
import type { WarningLog } from './warning-log';

/* Files define a code value or a document once, and link activities to it by key. */

export interface SourceCodes {
  types: { key: string; name: string }[];
  values: { key: string; typeKey: string; code: string; description: string }[];
  links: { activityKey: string; valueKey: string }[];
}

export interface SourceDocument {
  key: string;
  title: string;
  url: string;
}

export interface SourceDocumentLink {
  activityKey: string;
  documentKey: string;
}

/** A short code such as `EN` means little on site, so its description is part of the value. */
function formatCodeValue(code: string, description: string): string {
  return [...new Set([code, description])].filter((part) => part !== '').join(' - ');
}

export function resolveCodes(
  { types, values, links }: SourceCodes,
  warnings: WarningLog,
): Pick<Schedule, 'codeTypes' | 'activityCodes'> {
  const valuesByType = new Map(types.map(({ key }) => [key, new Set<string>()]));
  const valuesByKey = new Map<string, { codeTypeKey: string; value: string }>();
  for (const { key, typeKey, code, description } of values) {
    const value = formatCodeValue(code, description);
    const typeValues = valuesByType.get(typeKey);
    if (typeValues && value !== '') {
      typeValues.add(value);
      valuesByKey.set(key, { codeTypeKey: typeKey, value });
    }
  }

  const activityCodes = links.flatMap(({ activityKey, valueKey }) => {
    const value = valuesByKey.get(valueKey);
    if (!value) {
      warnings.add('Skipped activity codes whose value is not in the file');
    }
    return value ? [{ activityKey, ...value }] : [];
  });
  const codeTypes = types.map((type) => ({
    ...type,
    values: [...(valuesByType.get(type.key) ?? [])],
  }));
  return { codeTypes, activityCodes };
}

export function resolveDocuments(
  documents: SourceDocument[],
  links: SourceDocumentLink[],
  warnings: WarningLog,
): ScheduleDocument[] {
  const activityLinks = links.filter((link) => link.activityKey !== '');
  const linkedKeys = new Set(activityLinks.map((link) => link.documentKey));
  for (const { title } of documents.filter(({ key }) => !linkedKeys.has(key))) {
    warnings.add('Skipped documents that are not linked to an activity', title);
  }

  const documentsByKey = new Map(documents.map((document) => [document.key, document]));
  return activityLinks.flatMap(({ activityKey, documentKey }) => {
    const document = documentsByKey.get(documentKey);
    if (!document) {
      warnings.add('Skipped links to a document that is not in the file');
    }
    return document ? [{ activityKey, title: document.title, url: document.url }] : [];
  });
}
