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
  cast: {},
};
