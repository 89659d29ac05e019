// Written by `npm run art:render`.
import bossesBristlingForest from './bosses/bristling-forest.webp';
import bossesFalseHorizon from './bosses/false-horizon.webp';
import bossesGrandmotherGlacier from './bosses/grandmother-glacier.webp';
import bossesLagoonSmiler from './bosses/lagoon-smiler.webp';
import bossesMarshMagistrate from './bosses/marsh-magistrate.webp';
import bossesNoonEclipse from './bosses/noon-eclipse.webp';
import bossesOldPloughshare from './bosses/old-ploughshare.webp';
import bossesOrchidAbbess from './bosses/orchid-abbess.webp';
import bossesPassmaker from './bosses/passmaker.webp';
import bossesRollingScree from './bosses/rolling-scree.webp';
import bossesSuddenQuiet from './bosses/sudden-quiet.webp';
import bossesThreePeaksWaking from './bosses/three-peaks-waking.webp';
import backdropsAmityCoast from './backdrops/amity-coast.webp';
import backdropsHighPlain from './backdrops/high-plain.webp';
import backdropsMothOrchard from './backdrops/moth-orchard.webp';
import backdropsRibCamp from './backdrops/rib-camp.webp';
import backdropsWalkingHills from './backdrops/walking-hills.webp';
import backdropsWolfCanyon from './backdrops/wolf-canyon.webp';

export const images = {
  bosses: {
    'bristling-forest': bossesBristlingForest,
    'false-horizon': bossesFalseHorizon,
    'grandmother-glacier': bossesGrandmotherGlacier,
    'lagoon-smiler': bossesLagoonSmiler,
    'marsh-magistrate': bossesMarshMagistrate,
    'noon-eclipse': bossesNoonEclipse,
    'old-ploughshare': bossesOldPloughshare,
    'orchid-abbess': bossesOrchidAbbess,
    passmaker: bossesPassmaker,
    'rolling-scree': bossesRollingScree,
    'sudden-quiet': bossesSuddenQuiet,
    'three-peaks-waking': bossesThreePeaksWaking,
  },
  backdrops: {
    'amity-coast': backdropsAmityCoast,
    'high-plain': backdropsHighPlain,
    'moth-orchard': backdropsMothOrchard,
    'rib-camp': backdropsRibCamp,
    'walking-hills': backdropsWalkingHills,
    'wolf-canyon': backdropsWolfCanyon,
  },
  cast: {},
};
