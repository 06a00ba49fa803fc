export class Emitter {
  listeners = new Set();

  /** Returns a function that removes `listener`. */
  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit = payload => {
    this.listeners.forEach(listener => listener(payload));
  };
}
