import { fieldRules } from '@pinfold/test/fixtures';
import {
  categoryNameSchema,
  colorHexSchema,
  iconKeySchema,
  isSameCategoryName,
  locationFormSchema,
} from '.';

// The server's tests run the same vectors, so that both sides accept the same values.

const SCHEMAS = {
  location: locationFormSchema.shape,
  category: { name: categoryNameSchema, iconKey: iconKeySchema, colorHex: colorHexSchema },
};

function parseVector({ field, prefix = '', value, repeatCount = 1 }) {
  const [recordType, fieldName] = field.split('.');
  const text = prefix + value.repeat(repeatCount);
  return { text, result: SCHEMAS[recordType][fieldName].safeParse(text) };
}

it.each(fieldRules.values.filter(({ isValid }) => isValid))(
  'keeps $field with $description unchanged',
  (vector) => {
    const { text, result } = parseVector(vector);

    expect(result.data).toBe(text);
  },
);

it.each(fieldRules.values.filter(({ isValid }) => !isValid))(
  'rejects $field with $description',
  (vector) => {
    expect(parseVector(vector).result.success).toBe(false);
  },
);

it.each(fieldRules.categoryNames)(
  'compares $first and $second as isSameName $isSameName',
  ({ first, second, isSameName }) => {
    expect(isSameCategoryName(first, second)).toBe(isSameName);
  },
);
