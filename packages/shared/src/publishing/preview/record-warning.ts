import type { Bundle } from '../../bundle';
import type { LocalizedText } from '../wording/localized-text';

export interface WarningContext {
  previous: Bundle | undefined;
  next: Bundle;
  now: Date;
}

export interface RecordWarning {
  fieldName?: string;
  text: LocalizedText;
}
