import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/**
 * What screens are given, so that none reaches for a global:
 * `db`, `smallSettings`, `now()`, `random()`, `newId()`, `changes` (see Changes.js) and `notify(text)`, which shows
 * a message and returns the function that takes it back.
 */
export const useServices = () => useContext(ServicesContext);
