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
  cast: {},
};
