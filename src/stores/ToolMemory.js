import {action, makeObservable, observableRef} from 'mobx';
import {selectRecentPairs} from '../text/tools/affix_pairs';
import {resolveValues} from '../text/tools/fields';
import {SingleRecord} from './storage/records';

/** What the tools' forms remember on this device. */
export class ToolMemory {
  /** `{[toolId]: {[fieldName]: value}}`, validated in `getValues`. */
  formValues = {};
  /** The last used affix pairs, latest first. */
  recentPairs = [];

  constructor({platform, settings}) {
    this.settings = settings;
    this.record = new SingleRecord(platform.database, 'tools');
    makeObservable(this, {
      formValues: observableRef,
      recentPairs: observableRef,
      update: action,
      setValues: action,
    });
  }

  async restore() {
    const fields = await this.record.read(({formValues, recentPairs}) => ({
      formValues: {...formValues},
      recentPairs: selectRecentPairs(recentPairs),
    }));
    this.update(fields);
  }

  getValues({id, fields = {}}) {
    return resolveValues(fields, this.formValues[id], this.settings.values);
  }

  /** Ignores each value of `changes` that is invalid for its field. */
  setValues({id, fields}, changes) {
    const values = {...this.formValues[id]};
    for (const [name, value] of Object.entries(changes)) {
      const {isValid, setting} = fields[name];
      if (isValid(value) && setting) {
        this.settings.setValue(setting, value);
      } else if (isValid(value)) {
        values[name] = value;
      }
    }
    this.store({formValues: {...this.formValues, [id]: values}});
  }

  addRecentPair(pair) {
    this.store({recentPairs: selectRecentPairs([pair, ...this.recentPairs])});
  }

  update(fields) {
    Object.assign(this, fields);
  }

  store(fields) {
    this.update(fields);
    const {formValues, recentPairs} = this;
    this.record.write({formValues, recentPairs});
  }
}
