// Written by `npm run art:render`.
import bossesAbbotOfBoulders from './bosses/abbot-of-boulders.webp';
import bossesAskerOfNames from './bosses/asker-of-names.webp';
import bossesGeneralNobody from './bosses/general-nobody.webp';
import bossesGrandmotherNight from './bosses/grandmother-night.webp';
import bossesLandladyOfNoon from './bosses/landlady-of-noon.webp';
import bossesLastFarmhand from './bosses/last-farmhand.webp';
import bossesLovesickMoth from './bosses/lovesick-moth.webp';
import bossesMoonSwallower from './bosses/moon-swallower.webp';
import bossesRiverOfHours from './bosses/river-of-hours.webp';
import bossesTollFox from './bosses/toll-fox.webp';
import bossesUnclePuddle from './bosses/uncle-puddle.webp';
import bossesWinterInAntlers from './bosses/winter-in-antlers.webp';
import backdropsBambooStair from './backdrops/bamboo-stair.webp';
import backdropsFrozenLake from './backdrops/frozen-lake.webp';
import backdropsPineRoad from './backdrops/pine-road.webp';
import backdropsRidgeOfLights from './backdrops/ridge-of-lights.webp';
import backdropsSunKiln from './backdrops/sun-kiln.webp';
import backdropsSunlitHouse from './backdrops/sunlit-house.webp';
import castBurrCalm from './cast/burr-calm.webp';
import castBurrHappy from './cast/burr-happy.webp';
import castBurrFierce from './cast/burr-fierce.webp';
import castBurrSad from './cast/burr-sad.webp';
import castBurrSurprised from './cast/burr-surprised.webp';
import castFerrymanCalm from './cast/ferryman-calm.webp';
import castFerrymanHappy from './cast/ferryman-happy.webp';
import castFerrymanFierce from './cast/ferryman-fierce.webp';
import castFerrymanSad from './cast/ferryman-sad.webp';
import castFerrymanSurprised from './cast/ferryman-surprised.webp';
import castIsukaCalm from './cast/isuka-calm.webp';
import castIsukaHappy from './cast/isuka-happy.webp';
import castIsukaFierce from './cast/isuka-fierce.webp';
import castIsukaSad from './cast/isuka-sad.webp';
import castIsukaSurprised from './cast/isuka-surprised.webp';
import castMinnowCalm from './cast/minnow-calm.webp';
import castMinnowHappy from './cast/minnow-happy.webp';
import castMinnowFierce from './cast/minnow-fierce.webp';
import castMinnowSad from './cast/minnow-sad.webp';
import castMinnowSurprised from './cast/minnow-surprised.webp';
import castSnufferCalm from './cast/snuffer-calm.webp';
import castSnufferHappy from './cast/snuffer-happy.webp';
import castSnufferFierce from './cast/snuffer-fierce.webp';
import castSnufferSad from './cast/snuffer-sad.webp';
import castSnufferSurprised from './cast/snuffer-surprised.webp';
import castTobeiCalm from './cast/tobei-calm.webp';
import castTobeiHappy from './cast/tobei-happy.webp';
import castTobeiFierce from './cast/tobei-fierce.webp';
import castTobeiSad from './cast/tobei-sad.webp';
import castTobeiSurprised from './cast/tobei-surprised.webp';

export const images = {
  bosses: {
    'abbot-of-boulders': bossesAbbotOfBoulders,
    'asker-of-names': bossesAskerOfNames,
    'general-nobody': bossesGeneralNobody,
    'grandmother-night': bossesGrandmotherNight,
    'landlady-of-noon': bossesLandladyOfNoon,
    'last-farmhand': bossesLastFarmhand,
    'lovesick-moth': bossesLovesickMoth,
    'moon-swallower': bossesMoonSwallower,
    'river-of-hours': bossesRiverOfHours,
    'toll-fox': bossesTollFox,
    'uncle-puddle': bossesUnclePuddle,
    'winter-in-antlers': bossesWinterInAntlers,
  },
  backdrops: {
    'bamboo-stair': backdropsBambooStair,
    'frozen-lake': backdropsFrozenLake,
    'pine-road': backdropsPineRoad,
    'ridge-of-lights': backdropsRidgeOfLights,
    'sun-kiln': backdropsSunKiln,
    'sunlit-house': backdropsSunlitHouse,
  },
  cast: {
    'burr-calm': castBurrCalm,
    'burr-happy': castBurrHappy,
    'burr-fierce': castBurrFierce,
    'burr-sad': castBurrSad,
    'burr-surprised': castBurrSurprised,
    'ferryman-calm': castFerrymanCalm,
    'ferryman-happy': castFerrymanHappy,
    'ferryman-fierce': castFerrymanFierce,
    'ferryman-sad': castFerrymanSad,
    'ferryman-surprised': castFerrymanSurprised,
    'isuka-calm': castIsukaCalm,
    'isuka-happy': castIsukaHappy,
    'isuka-fierce': castIsukaFierce,
    'isuka-sad': castIsukaSad,
    'isuka-surprised': castIsukaSurprised,
    'minnow-calm': castMinnowCalm,
    'minnow-happy': castMinnowHappy,
    'minnow-fierce': castMinnowFierce,
    'minnow-sad': castMinnowSad,
    'minnow-surprised': castMinnowSurprised,
    'snuffer-calm': castSnufferCalm,
    'snuffer-happy': castSnufferHappy,
    'snuffer-fierce': castSnufferFierce,
    'snuffer-sad': castSnufferSad,
    'snuffer-surprised': castSnufferSurprised,
    'tobei-calm': castTobeiCalm,
    'tobei-happy': castTobeiHappy,
    'tobei-fierce': castTobeiFierce,
    'tobei-sad': castTobeiSad,
    'tobei-surprised': castTobeiSurprised,
  },
};
