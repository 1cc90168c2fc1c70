import account from './account.json';
import activity from './activity.json';
import alerts from './alerts.json';
import apparatus from './apparatus.json';
import auth from './auth.json';
import certifications from './certifications.json';
import common from './common.json';
import departments from './departments.json';
import errors from './errors.json';
import exportTexts from './exports.json';
import forms from './forms.json';
import home from './home.json';
import imports from './imports.json';
import incidents from './incidents.json';
import inspections from './inspections.json';
import location from './location.json';
import map from './map.json';
import media from './media.json';
import members from './members.json';
import neris from './neris.json';
import occupancies from './occupancies.json';
import prePlans from './pre-plans.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';
import stations from './stations.json';
import statistics from './statistics.json';
import sync from './sync.json';
import training from './training.json';

export const en = {
  account,
  activity,
  alerts,
  apparatus,
  auth,
  certifications,
  common,
  departments,
  errors,
  exports: exportTexts,
  forms,
  home,
  imports,
  incidents,
  inspections,
  location,
  map,
  media,
  members,
  neris,
  occupancies,
  prePlans,
  reports,
  search,
  settings,
  stations,
  statistics,
  sync,
  training,
};
