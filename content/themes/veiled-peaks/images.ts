// Written by `npm run art:render`.
import bossesApprenticeNobody from './bosses/apprentice-nobody.webp';
import bossesBorrowedCousin from './bosses/borrowed-cousin.webp';
import bossesBrotherWrongTurning from './bosses/brother-wrong-turning.webp';
import bossesDameStandingWater from './bosses/dame-standing-water.webp';
import bossesDayBefore from './bosses/day-before.webp';
import bossesPoliteRegret from './bosses/polite-regret.webp';
import bossesPostscript from './bosses/postscript.webp';
import bossesRookeryKeeper from './bosses/rookery-keeper.webp';
import bossesSnowListener from './bosses/snow-listener.webp';
import bossesThingUnsaid from './bosses/thing-unsaid.webp';
import bossesThirdClan from './bosses/third-clan.webp';
import bossesTollGoat from './bosses/toll-goat.webp';
import backdropsBrokenBridge from './backdrops/broken-bridge.webp';
import backdropsHighSnows from './backdrops/high-snows.webp';
import backdropsInnYard from './backdrops/inn-yard.webp';
import backdropsMiddlePeak from './backdrops/middle-peak.webp';
import backdropsPassShrine from './backdrops/pass-shrine.webp';
import backdropsPostHouse from './backdrops/post-house.webp';

export const images = {
  bosses: {
    'apprentice-nobody': bossesApprenticeNobody,
    'borrowed-cousin': bossesBorrowedCousin,
    'brother-wrong-turning': bossesBrotherWrongTurning,
    'dame-standing-water': bossesDameStandingWater,
    'day-before': bossesDayBefore,
    'polite-regret': bossesPoliteRegret,
    postscript: bossesPostscript,
    'rookery-keeper': bossesRookeryKeeper,
    'snow-listener': bossesSnowListener,
    'thing-unsaid': bossesThingUnsaid,
    'third-clan': bossesThirdClan,
    'toll-goat': bossesTollGoat,
  },
  backdrops: {
    'broken-bridge': backdropsBrokenBridge,
    'high-snows': backdropsHighSnows,
    'inn-yard': backdropsInnYard,
    'middle-peak': backdropsMiddlePeak,
    'pass-shrine': backdropsPassShrine,
    'post-house': backdropsPostHouse,
  },
  cast: {},
};
