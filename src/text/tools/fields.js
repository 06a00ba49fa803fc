/*
 * A field of a form is `{type, title, defaultValue, isValid(value)}`.
 * One with `defaultSetting` starts from that setting, and one with `setting`
 * is stored in that setting.
 */

export const MAX_DIGIT_COUNT = 9;

export function isFieldText(value) {
  return typeof value === 'string' && !/[\r\n]/.test(value);
}

export function defineSwitchField(title) {
  return {
    type: 'switch',
    title,
    defaultValue: false,
    isValid: value => typeof value === 'boolean',
  };
}

/** `options` is `[{value, title}]`, and the first is the default. */
export function defineChoiceField(title, options) {
  return {
    type: 'choice',
    title,
    options,
    defaultValue: options[0].value,
    isValid: value => options.some(option => option.value === value),
  };
}

/** `presets` is `[{value, title}]`. */
export function defineTextField(title, defaultValue = '', presets = []) {
  return {type: 'text', title, presets, defaultValue, isValid: isFieldText};
}

/** The value is the typed digits, so that it can be empty during editing. */
export function defineIntegerField(title, minimum) {
  return {
    type: 'integer',
    title,
    minimum,
    defaultValue: '1',
    isValid: value =>
      typeof value === 'string' &&
      value.length <= MAX_DIGIT_COUNT &&
      /^\d*$/.test(value),
  };
}

export const DELIMITER_FIELD = defineTextField('Delimiter', ',', [
  {title: 'Comma', value: ','},
  {title: 'Semicolon', value: ';'},
  {title: 'Tab', value: '\t'},
  {title: 'Pipe', value: '|'},
  {title: 'Space', value: ' '},
]);

export const TAB_WIDTH_FIELD = {
  ...defineChoiceField(
    'Tab width',
    [2, 4, 8].map(value => ({value, title: `${value} spaces`})),
  ),
  defaultSetting: 'tabWidth',
};

export function validateDelimiter({delimiter}) {
  return delimiter === '' ? 'Type or choose a delimiter' : null;
}

/** Returns a value for each of `fields`: the stored one if it is valid, or its default. */
export function resolveValues(fields, storedValues, settings) {
  const resolveValue = (name, field) => {
    if (field.setting) {
      return settings[field.setting];
    }
    if (field.isValid(storedValues?.[name])) {
      return storedValues[name];
    }
    return field.defaultSetting
      ? settings[field.defaultSetting]
      : field.defaultValue;
  };
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      resolveValue(name, field),
    ]),
  );
}
