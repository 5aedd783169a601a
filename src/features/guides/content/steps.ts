import type { FacilityKind } from '@/lib/facilityKind';

import { BasketsScene } from '../illustrations/onsen/BasketsScene';
import { BathBreakScene } from '../illustrations/onsen/BathBreakScene';
import { CurtainsScene } from '../illustrations/onsen/CurtainsScene';
import { FrontDeskScene } from '../illustrations/onsen/FrontDeskScene';
import { HydrationScene } from '../illustrations/onsen/HydrationScene';
import { OpenAirBathScene } from '../illustrations/onsen/OpenAirBathScene';
import { RestScene } from '../illustrations/onsen/RestScene';
import { RinseScene } from '../illustrations/onsen/RinseScene';
import { ShampooScene } from '../illustrations/onsen/ShampooScene';
import { WipeDownScene } from '../illustrations/onsen/WipeDownScene';
import { ColdPlungeScene } from '../illustrations/sento/ColdPlungeScene';
import { DoorNoticeScene } from '../illustrations/sento/DoorNoticeScene';
import { MilkScene } from '../illustrations/sento/MilkScene';
import { MuralBathScene } from '../illustrations/sento/MuralBathScene';
import { PaymentScene } from '../illustrations/sento/PaymentScene';
import { PhoneLockerScene } from '../illustrations/sento/PhoneLockerScene';
import { ShoeLockerScene } from '../illustrations/sento/ShoeLockerScene';
import { ShowerScene } from '../illustrations/sento/ShowerScene';
import { TidyUpScene } from '../illustrations/sento/TidyUpScene';
import { TowelDryScene } from '../illustrations/sento/TowelDryScene';

/** Steps in display order. Each `id` is a translation key under `guides.steps`. */
export const GUIDE_STEPS = {
  onsen: [
    { id: 'hydration', Scene: HydrationScene },
    { id: 'frontDesk', Scene: FrontDeskScene },
    { id: 'curtains', Scene: CurtainsScene },
    { id: 'baskets', Scene: BasketsScene },
    { id: 'rinse', Scene: RinseScene },
    { id: 'shampoo', Scene: ShampooScene },
    { id: 'openAirBath', Scene: OpenAirBathScene },
    { id: 'bathBreak', Scene: BathBreakScene },
    { id: 'wipeDown', Scene: WipeDownScene },
    { id: 'rest', Scene: RestScene },
  ],
  sento: [
    { id: 'doorNotice', Scene: DoorNoticeScene },
    { id: 'shoeLocker', Scene: ShoeLockerScene },
    { id: 'payment', Scene: PaymentScene },
    { id: 'phoneLocker', Scene: PhoneLockerScene },
    { id: 'shower', Scene: ShowerScene },
    { id: 'tidyUp', Scene: TidyUpScene },
    { id: 'muralBath', Scene: MuralBathScene },
    { id: 'coldPlunge', Scene: ColdPlungeScene },
    { id: 'towelDry', Scene: TowelDryScene },
    { id: 'milk', Scene: MilkScene },
  ],
} as const;

export type GuideStep = (typeof GUIDE_STEPS)[FacilityKind][number];
