// Written by `npm run art:render`.
import bossesCircularReference from './bosses/circular-reference.webp';
import bossesDeadline from './bosses/deadline.webp';
import bossesGhostwriter from './bosses/ghostwriter.webp';
import bossesGreatHush from './bosses/great-hush.webp';
import bossesMadamSubplot from './bosses/madam-subplot.webp';
import bossesMarginalia from './bosses/marginalia.webp';
import bossesMisprint from './bosses/misprint.webp';
import bossesPedant from './bosses/pedant.webp';
import bossesRhetoricalQuestion from './bosses/rhetorical-question.webp';
import bossesSpoilerWorm from './bosses/spoiler-worm.webp';
import bossesUnputdownable from './bosses/unputdownable.webp';
import bossesWeepingBlot from './bosses/weeping-blot.webp';
import backdropsBakery from './backdrops/bakery.webp';
import backdropsClockTower from './backdrops/clock-tower.webp';
import backdropsCrypt from './backdrops/crypt.webp';
import backdropsLibraryFire from './backdrops/library-fire.webp';
import backdropsRuins from './backdrops/ruins.webp';
import backdropsSextonStreet from './backdrops/sexton-street.webp';
import castBunceCalm from './cast/bunce-calm.webp';
import castBunceHappy from './cast/bunce-happy.webp';
import castBunceFierce from './cast/bunce-fierce.webp';
import castBunceSad from './cast/bunce-sad.webp';
import castBunceSurprised from './cast/bunce-surprised.webp';
import castHesterCalm from './cast/hester-calm.webp';
import castHesterHappy from './cast/hester-happy.webp';
import castHesterFierce from './cast/hester-fierce.webp';
import castHesterSad from './cast/hester-sad.webp';
import castHesterSurprised from './cast/hester-surprised.webp';
import castObelusCalm from './cast/obelus-calm.webp';
import castObelusHappy from './cast/obelus-happy.webp';
import castObelusFierce from './cast/obelus-fierce.webp';
import castObelusSad from './cast/obelus-sad.webp';
import castObelusSurprised from './cast/obelus-surprised.webp';
import castPlattCalm from './cast/platt-calm.webp';
import castPlattHappy from './cast/platt-happy.webp';
import castPlattFierce from './cast/platt-fierce.webp';
import castPlattSad from './cast/platt-sad.webp';
import castPlattSurprised from './cast/platt-surprised.webp';
import castSpragueCalm from './cast/sprague-calm.webp';
import castSpragueHappy from './cast/sprague-happy.webp';
import castSpragueFierce from './cast/sprague-fierce.webp';
import castSpragueSad from './cast/sprague-sad.webp';
import castSpragueSurprised from './cast/sprague-surprised.webp';
import castTaceCalm from './cast/tace-calm.webp';
import castTaceHappy from './cast/tace-happy.webp';
import castTaceFierce from './cast/tace-fierce.webp';
import castTaceSad from './cast/tace-sad.webp';
import castTaceSurprised from './cast/tace-surprised.webp';

export const images = {
  bosses: {
    'circular-reference': bossesCircularReference,
    deadline: bossesDeadline,
    ghostwriter: bossesGhostwriter,
    'great-hush': bossesGreatHush,
    'madam-subplot': bossesMadamSubplot,
    marginalia: bossesMarginalia,
    misprint: bossesMisprint,
    pedant: bossesPedant,
    'rhetorical-question': bossesRhetoricalQuestion,
    'spoiler-worm': bossesSpoilerWorm,
    unputdownable: bossesUnputdownable,
    'weeping-blot': bossesWeepingBlot,
  },
  backdrops: {
    bakery: backdropsBakery,
    'clock-tower': backdropsClockTower,
    crypt: backdropsCrypt,
    'library-fire': backdropsLibraryFire,
    ruins: backdropsRuins,
    'sexton-street': backdropsSextonStreet,
  },
  cast: {
    'bunce-calm': castBunceCalm,
    'bunce-happy': castBunceHappy,
    'bunce-fierce': castBunceFierce,
    'bunce-sad': castBunceSad,
    'bunce-surprised': castBunceSurprised,
    'hester-calm': castHesterCalm,
    'hester-happy': castHesterHappy,
    'hester-fierce': castHesterFierce,
    'hester-sad': castHesterSad,
    'hester-surprised': castHesterSurprised,
    'obelus-calm': castObelusCalm,
    'obelus-happy': castObelusHappy,
    'obelus-fierce': castObelusFierce,
    'obelus-sad': castObelusSad,
    'obelus-surprised': castObelusSurprised,
    'platt-calm': castPlattCalm,
    'platt-happy': castPlattHappy,
    'platt-fierce': castPlattFierce,
    'platt-sad': castPlattSad,
    'platt-surprised': castPlattSurprised,
    'sprague-calm': castSpragueCalm,
    'sprague-happy': castSpragueHappy,
    'sprague-fierce': castSpragueFierce,
    'sprague-sad': castSpragueSad,
    'sprague-surprised': castSpragueSurprised,
    'tace-calm': castTaceCalm,
    'tace-happy': castTaceHappy,
    'tace-fierce': castTaceFierce,
    'tace-sad': castTaceSad,
    'tace-surprised': castTaceSurprised,
  },
};
