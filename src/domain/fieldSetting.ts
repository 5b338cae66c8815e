import {SEEDED_UPDATED_AT} from './recordMetadata';

/** In the order of the form. */
export const OPTIONAL_FIELDS = [
  'REFERENCE',
  'SENDER',
  'RECIPIENT',
  'CUSTOMER_NAME',
  'PROVIDER_CHARGE',
  'NOTES',
] as const;
export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

export const FIELD_LABELS: Record<OptionalField, string> = {
  REFERENCE: 'Reference number',
  SENDER: 'Sender number',
  RECIPIENT: 'Recipient number',
  CUSTOMER_NAME: 'Customer name',
  PROVIDER_CHARGE: 'Provider charge',
  NOTES: 'Notes',
};

/** For a label that stands beside its value. */
export const FIELD_SHORT_LABELS: Record<OptionalField, string> = {
  ...FIELD_LABELS,
  REFERENCE: 'Reference',
  SENDER: 'Sender',
  RECIPIENT: 'Recipient',
  CUSTOMER_NAME: 'Customer',
};

export const MAX_CUSTOMER_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export interface FieldSetting {
  field: OptionalField;
  visible: boolean;
  /** Never true while `visible` is false. */
  required: boolean;
  updatedAt: number;
}

export function isFieldVisible(
  fieldSettings: readonly FieldSetting[],
  field: OptionalField,
): boolean {
  return fieldSettings.some(
    setting => setting.field === field && setting.visible,
  );
}

export function createDefaultFieldSetting(field: OptionalField): FieldSetting {
  return {
    field,
    visible: field !== 'PROVIDER_CHARGE',
    required: false,
    updatedAt: SEEDED_UPDATED_AT,
  };
}
