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
import castEnagaCalm from './cast/enaga-calm.webp';
import castEnagaHappy from './cast/enaga-happy.webp';
import castEnagaFierce from './cast/enaga-fierce.webp';
import castEnagaSad from './cast/enaga-sad.webp';
import castEnagaSurprised from './cast/enaga-surprised.webp';
import castHiwaCalm from './cast/hiwa-calm.webp';
import castHiwaHappy from './cast/hiwa-happy.webp';
import castHiwaFierce from './cast/hiwa-fierce.webp';
import castHiwaSad from './cast/hiwa-sad.webp';
import castHiwaSurprised from './cast/hiwa-surprised.webp';
import castKakesuCalm from './cast/kakesu-calm.webp';
import castKakesuHappy from './cast/kakesu-happy.webp';
import castKakesuFierce from './cast/kakesu-fierce.webp';
import castKakesuSad from './cast/kakesu-sad.webp';
import castKakesuSurprised from './cast/kakesu-surprised.webp';
import castRenjakuCalm from './cast/renjaku-calm.webp';
import castRenjakuHappy from './cast/renjaku-happy.webp';
import castRenjakuFierce from './cast/renjaku-fierce.webp';
import castRenjakuSad from './cast/renjaku-sad.webp';
import castRenjakuSurprised from './cast/renjaku-surprised.webp';
import castSlateCalm from './cast/slate-calm.webp';
import castSlateHappy from './cast/slate-happy.webp';
import castSlateFierce from './cast/slate-fierce.webp';
import castSlateSad from './cast/slate-sad.webp';
import castSlateSurprised from './cast/slate-surprised.webp';
import castUmeCalm from './cast/ume-calm.webp';
import castUmeHappy from './cast/ume-happy.webp';
import castUmeFierce from './cast/ume-fierce.webp';
import castUmeSad from './cast/ume-sad.webp';
import castUmeSurprised from './cast/ume-surprised.webp';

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
  cast: {
    'enaga-calm': castEnagaCalm,
    'enaga-happy': castEnagaHappy,
    'enaga-fierce': castEnagaFierce,
    'enaga-sad': castEnagaSad,
    'enaga-surprised': castEnagaSurprised,
    'hiwa-calm': castHiwaCalm,
    'hiwa-happy': castHiwaHappy,
    'hiwa-fierce': castHiwaFierce,
    'hiwa-sad': castHiwaSad,
    'hiwa-surprised': castHiwaSurprised,
    'kakesu-calm': castKakesuCalm,
    'kakesu-happy': castKakesuHappy,
    'kakesu-fierce': castKakesuFierce,
    'kakesu-sad': castKakesuSad,
    'kakesu-surprised': castKakesuSurprised,
    'renjaku-calm': castRenjakuCalm,
    'renjaku-happy': castRenjakuHappy,
    'renjaku-fierce': castRenjakuFierce,
    'renjaku-sad': castRenjakuSad,
    'renjaku-surprised': castRenjakuSurprised,
    'slate-calm': castSlateCalm,
    'slate-happy': castSlateHappy,
    'slate-fierce': castSlateFierce,
    'slate-sad': castSlateSad,
    'slate-surprised': castSlateSurprised,
    'ume-calm': castUmeCalm,
    'ume-happy': castUmeHappy,
    'ume-fierce': castUmeFierce,
    'ume-sad': castUmeSad,
    'ume-surprised': castUmeSurprised,
  },
};
