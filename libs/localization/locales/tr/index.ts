import common from './common.json';
import app from './app.json';
import adhkar from './adhkar.json';
import prayer from './prayer.json';
import location from './location.json';
import quran from './quran.json';
import quranSearch from './quranSearch.json';
import plan from './plan.json';
import observances from './observances.json';
import alerts from './alerts.json';
import sync from './sync.json';
import mail from './mail.json';

export default {
  ...common,
  ...app,
  ...adhkar,
  ...prayer,
  ...location,
  ...quran,
  ...quranSearch,
  ...plan,
  ...observances,
  ...alerts,
  ...sync,
  ...mail,
};
