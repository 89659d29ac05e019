// Written by `npm run art:render`.
import bossesAdmiralGillywhack from './bosses/admiral-gillywhack.webp';
import bossesBaronScree from './bosses/baron-scree.webp';
import bossesElToroGalactico from './bosses/el-toro-galactico.webp';
import bossesFirstSmith from './bosses/first-smith.webp';
import bossesJabsMcthorax from './bosses/jabs-mcthorax.webp';
import bossesKidKelvin from './bosses/kid-kelvin.webp';
import bossesLowOrbitLulu from './bosses/low-orbit-lulu.webp';
import bossesMadameSpoiler from './bosses/madame-spoiler.webp';
import bossesNinthEncore from './bosses/ninth-encore.webp';
import bossesOldManHomeworld from './bosses/old-man-homeworld.webp';
import bossesPuddingOfOolm from './bosses/pudding-of-oolm.webp';
import bossesZenithZabriskie from './bosses/zenith-zabriskie.webp';
import backdropsDownstairs from './backdrops/downstairs.webp';
import backdropsGreenSunrise from './backdrops/green-sunrise.webp';
import backdropsInfirmary from './backdrops/infirmary.webp';
import backdropsLaundry from './backdrops/laundry.webp';
import backdropsRing from './backdrops/ring.webp';
import backdropsRoof from './backdrops/roof.webp';
import castDazzoCalm from './cast/dazzo-calm.webp';
import castDazzoHappy from './cast/dazzo-happy.webp';
import castDazzoFierce from './cast/dazzo-fierce.webp';
import castDazzoSad from './cast/dazzo-sad.webp';
import castDazzoSurprised from './cast/dazzo-surprised.webp';
import castEmmetCalm from './cast/emmet-calm.webp';
import castEmmetHappy from './cast/emmet-happy.webp';
import castEmmetFierce from './cast/emmet-fierce.webp';
import castEmmetSad from './cast/emmet-sad.webp';
import castEmmetSurprised from './cast/emmet-surprised.webp';
import castHobHallooCalm from './cast/hob-halloo-calm.webp';
import castHobHallooHappy from './cast/hob-halloo-happy.webp';
import castHobHallooFierce from './cast/hob-halloo-fierce.webp';
import castHobHallooSad from './cast/hob-halloo-sad.webp';
import castHobHallooSurprised from './cast/hob-halloo-surprised.webp';
import castMaMangleCalm from './cast/ma-mangle-calm.webp';
import castMaMangleHappy from './cast/ma-mangle-happy.webp';
import castMaMangleFierce from './cast/ma-mangle-fierce.webp';
import castMaMangleSad from './cast/ma-mangle-sad.webp';
import castMaMangleSurprised from './cast/ma-mangle-surprised.webp';
import castNoonCalm from './cast/noon-calm.webp';
import castNoonHappy from './cast/noon-happy.webp';
import castNoonFierce from './cast/noon-fierce.webp';
import castNoonSad from './cast/noon-sad.webp';
import castNoonSurprised from './cast/noon-surprised.webp';
import castOssulineCalm from './cast/ossuline-calm.webp';
import castOssulineHappy from './cast/ossuline-happy.webp';
import castOssulineFierce from './cast/ossuline-fierce.webp';
import castOssulineSad from './cast/ossuline-sad.webp';
import castOssulineSurprised from './cast/ossuline-surprised.webp';

export const images = {
  bosses: {
    'admiral-gillywhack': bossesAdmiralGillywhack,
    'baron-scree': bossesBaronScree,
    'el-toro-galactico': bossesElToroGalactico,
    'first-smith': bossesFirstSmith,
    'jabs-mcthorax': bossesJabsMcthorax,
    'kid-kelvin': bossesKidKelvin,
    'low-orbit-lulu': bossesLowOrbitLulu,
    'madame-spoiler': bossesMadameSpoiler,
    'ninth-encore': bossesNinthEncore,
    'old-man-homeworld': bossesOldManHomeworld,
    'pudding-of-oolm': bossesPuddingOfOolm,
    'zenith-zabriskie': bossesZenithZabriskie,
  },
  backdrops: {
    downstairs: backdropsDownstairs,
    'green-sunrise': backdropsGreenSunrise,
    infirmary: backdropsInfirmary,
    laundry: backdropsLaundry,
    ring: backdropsRing,
    roof: backdropsRoof,
  },
  cast: {
    'dazzo-calm': castDazzoCalm,
    'dazzo-happy': castDazzoHappy,
    'dazzo-fierce': castDazzoFierce,
    'dazzo-sad': castDazzoSad,
    'dazzo-surprised': castDazzoSurprised,
    'emmet-calm': castEmmetCalm,
    'emmet-happy': castEmmetHappy,
    'emmet-fierce': castEmmetFierce,
    'emmet-sad': castEmmetSad,
    'emmet-surprised': castEmmetSurprised,
    'hob-halloo-calm': castHobHallooCalm,
    'hob-halloo-happy': castHobHallooHappy,
    'hob-halloo-fierce': castHobHallooFierce,
    'hob-halloo-sad': castHobHallooSad,
    'hob-halloo-surprised': castHobHallooSurprised,
    'ma-mangle-calm': castMaMangleCalm,
    'ma-mangle-happy': castMaMangleHappy,
    'ma-mangle-fierce': castMaMangleFierce,
    'ma-mangle-sad': castMaMangleSad,
    'ma-mangle-surprised': castMaMangleSurprised,
    'noon-calm': castNoonCalm,
    'noon-happy': castNoonHappy,
    'noon-fierce': castNoonFierce,
    'noon-sad': castNoonSad,
    'noon-surprised': castNoonSurprised,
    'ossuline-calm': castOssulineCalm,
    'ossuline-happy': castOssulineHappy,
    'ossuline-fierce': castOssulineFierce,
    'ossuline-sad': castOssulineSad,
    'ossuline-surprised': castOssulineSurprised,
  },
};
