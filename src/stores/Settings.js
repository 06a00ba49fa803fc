import {action, makeObservable, observable, observableRef} from 'mobx';
import {FONTS, MAX_FONT_SIZE, MIN_FONT_SIZE} from '../theme/fonts';
import {PALETTES} from '../theme/palettes';
import {clamp} from '../utils/numbers';
import {SingleRecord} from './storage/records';

function defineChoice(defaultValue, choices) {
  return {defaultValue, isValid: value => choices.includes(value)};
}

function defineSwitch(defaultValue) {
  return defineChoice(defaultValue, [true, false]);
}

const SETTINGS_SCHEMA = {
  fontFamily: defineChoice('jetbrains-mono', Object.keys(FONTS)),
  fontSize: {
    defaultValue: 14,
    isValid: value =>
      Number.isInteger(value) &&
      value >= MIN_FONT_SIZE &&
      value <= MAX_FONT_SIZE,
  },
  theme: defineChoice('system', ['light', 'dark', 'system']),
  palette: defineChoice('ember', Object.keys(PALETTES)),
  tabBarPosition: defineChoice('top', ['top', 'bottom']),
  tabWidth: defineChoice(4, [2, 4, 8]),
  insertSpaces: defineSwitch(true),
  wordWrap: defineSwitch(true),
  lineNumbers: defineSwitch(true),
  autoClose: defineSwitch(true),
  minimalMode: defineSwitch(false),
  syncEnabled: defineSwitch(true),
  printHeader: defineSwitch(true),
  printFooter: defineSwitch(true),
  dateFormat: {
    defaultValue: 'yyyy-MM-dd HH:mm',
    isValid: value => typeof value === 'string',
  },
};

export class Settings {
  /** `{[name]: {value, updatedAt}}` for each setting that was ever chosen. */
  fields = {};
  /** The value in effect for every setting, each observable on its own. */
  values = observable({});

  constructor({platform}) {
    this.record = new SingleRecord(platform.database, 'settings');
    makeObservable(this, {fields: observableRef, applyFields: action});
    this.applyFields({});
  }

  async restore() {
    const fields = await this.record.read(record => ({...record.fields}));
    this.applyFields(fields ?? {});
  }

  setValue(name, value) {
    // A choice must win over the one that it replaces, whatever the clocks say.
    const previousTime = Number(this.fields[name]?.updatedAt) || 0;
    const updatedAt = Math.max(Date.now(), previousTime + 1);
    this.setFields({...this.fields, [name]: {value, updatedAt}});
  }

  changeFontSize(difference) {
    const fontSize = this.values.fontSize + difference;
    this.setValue('fontSize', clamp(fontSize, MIN_FONT_SIZE, MAX_FONT_SIZE));
  }

  setFields(fields) {
    this.applyFields(fields);
    this.record.write({fields});
  }

  /** An invalid or unknown field stays in `fields`, and has no effect. */
  applyFields(fields) {
    this.fields = fields;
    for (const [name, schema] of Object.entries(SETTINGS_SCHEMA)) {
      const value = fields[name]?.value;
      this.values[name] = schema.isValid(value) ? value : schema.defaultValue;
    }
  }
}
