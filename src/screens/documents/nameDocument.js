import { DOCUMENT_KIND_LABELS } from '../../constants/labels';

/** Returns a kind of document as it reads inside a sentence. */
export function nameDocument(kind) {
  return kind === 'other'
    ? 'a document'
    : `the ${DOCUMENT_KIND_LABELS[kind].toLowerCase()} document`;
}
