import lessons from '../../../../json/lessons.json';
import questions from '../../../../json/questions.json';
import {installDataset} from '../../../datasets/Install.js';
import {openEmpty} from '../../support/TestDatabase.js';
import {servicesOver} from './Quizzes.js';

export {lessons, questions};

const install = ({db, now}, dataset) => installDataset(db, dataset, {checksum: dataset.version, now});

/** A fresh install of the lessons and questions, without the codes. */
export async function freshServices() {
  const services = servicesOver(await openEmpty());
  await install(services, lessons);
  await install(services, questions);
  return services;
}

export const installUpdate = (services, dataset) => install(services, {...dataset, version: '9999.0'});
