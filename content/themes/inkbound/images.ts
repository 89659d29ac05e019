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
  cast: {},
};
