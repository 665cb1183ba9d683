import type { Store } from '@/services/common/store';

/** Returns a store in `localStorage`, so that its JSON state survives a reload and browser tests can set it. */
export function createStandInStore<State>(
  name: string,
  initialState: State,
): Store<State> {
  const key = `stand-in:${name}`;
  let cache: { json: string | null; state: State } = {
    json: null,
    state: initialState,
  };

  function getState(): State {
    const json = localStorage.getItem(key);
    if (json !== cache.json)
      cache = {
        json,
        state: json === null ? initialState : (JSON.parse(json) as State),
      };
    return cache.state;
  }

  return {
    getState,
    setState(state) {
      localStorage.setItem(key, JSON.stringify(state));
      dispatchEvent(new Event(key));
    },
    subscribe(listener) {
      const handleChange = () => listener();
      addEventListener(key, handleChange);
      return () => removeEventListener(key, handleChange);
    },
  };
}
