import {useRef} from 'react';
import {useServices} from '../controls/Services.js';
import {withCause} from '../controls/wording/CommonWording.js';

/** Returns `save(work)`, which ignores a second tap while `work(services)` runs, and shows `failure` if it throws. */
export function useSave(failure) {
  const services = useServices();
  const isSaving = useRef(false);

  return async function save(work) {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    try {
      await work(services);
    } catch (error) {
      services.notify(withCause(failure, error));
    } finally {
      isSaving.current = false;
    }
  };
}
