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
import castBakoCalm from './cast/bako-calm.webp';
import castBakoHappy from './cast/bako-happy.webp';
import castBakoFierce from './cast/bako-fierce.webp';
import castBakoSad from './cast/bako-sad.webp';
import castBakoSurprised from './cast/bako-surprised.webp';
import castHobdayCalm from './cast/hobday-calm.webp';
import castHobdayHappy from './cast/hobday-happy.webp';
import castHobdayFierce from './cast/hobday-fierce.webp';
import castHobdaySad from './cast/hobday-sad.webp';
import castHobdaySurprised from './cast/hobday-surprised.webp';
import castLuskCalm from './cast/lusk-calm.webp';
import castLuskHappy from './cast/lusk-happy.webp';
import castLuskFierce from './cast/lusk-fierce.webp';
import castLuskSad from './cast/lusk-sad.webp';
import castLuskSurprised from './cast/lusk-surprised.webp';
import castPimCalm from './cast/pim-calm.webp';
import castPimHappy from './cast/pim-happy.webp';
import castPimFierce from './cast/pim-fierce.webp';
import castPimSad from './cast/pim-sad.webp';
import castPimSurprised from './cast/pim-surprised.webp';
import castQuarrieCalm from './cast/quarrie-calm.webp';
import castQuarrieHappy from './cast/quarrie-happy.webp';
import castQuarrieFierce from './cast/quarrie-fierce.webp';
import castQuarrieSad from './cast/quarrie-sad.webp';
import castQuarrieSurprised from './cast/quarrie-surprised.webp';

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
  cast: {
    'bako-calm': castBakoCalm,
    'bako-happy': castBakoHappy,
    'bako-fierce': castBakoFierce,
    'bako-sad': castBakoSad,
    'bako-surprised': castBakoSurprised,
    'hobday-calm': castHobdayCalm,
    'hobday-happy': castHobdayHappy,
    'hobday-fierce': castHobdayFierce,
    'hobday-sad': castHobdaySad,
    'hobday-surprised': castHobdaySurprised,
    'lusk-calm': castLuskCalm,
    'lusk-happy': castLuskHappy,
    'lusk-fierce': castLuskFierce,
    'lusk-sad': castLuskSad,
    'lusk-surprised': castLuskSurprised,
    'pim-calm': castPimCalm,
    'pim-happy': castPimHappy,
    'pim-fierce': castPimFierce,
    'pim-sad': castPimSad,
    'pim-surprised': castPimSurprised,
    'quarrie-calm': castQuarrieCalm,
    'quarrie-happy': castQuarrieHappy,
    'quarrie-fierce': castQuarrieFierce,
    'quarrie-sad': castQuarrieSad,
    'quarrie-surprised': castQuarrieSurprised,
  },
};
