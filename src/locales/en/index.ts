import { access } from './access';
import { account } from './account';
import { checkIn } from './check-in';
import { clientDetail } from './client-detail';
import { clients } from './clients';
import { common } from './common';
import { consent } from './consent';
import { dataExport } from './data-export';
import { dateFormats } from './date-formats';
import { emotions } from './emotions';
import { errors } from './errors';
import { help } from './help';
import { history } from './history';
import { invitations } from './invitations';
import { lock } from './lock';
import { reminder } from './reminder';
import { settings } from './settings';
import { sync } from './sync';
import { thoughts } from './thoughts';

export const en = {
  access,
  account,
  checkIn,
  clientDetail,
  clients,
  common,
  consent,
  dataExport,
  dateFormats,
  emotions,
  errors,
  help,
  history,
  invitations,
  lock,
  reminder,
  settings,
  sync,
  thoughts,
};
