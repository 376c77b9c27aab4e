import { worker, type ShopModule } from '../../shop/shop';
import { welcomeSubscriber } from './campaigns/one-shopper';
import { planDigests } from './campaigns/planning';
import { campaignRoutes } from './campaigns/routes';
import { resumeCampaigns, sendCampaign, sendDueCampaigns } from './campaigns/sending';
import { startHub } from './live/hub';
import { liveRoutes } from './live/routes';
import { campaignQueue, updateQueue, welcomeQueue } from './queues';
import { forgetOldNotifications, forgetOldSignals } from './retention';
import { inboxRoutes } from './routes';
import { sendUpdate } from './updates';

export const notificationsModule: ShopModule = {
  async routes(api, shop) {
    inboxRoutes(api, shop);
    campaignRoutes(api, shop);
    await liveRoutes(api, shop);
  },
  workers: [
    worker(updateQueue, sendUpdate),
    worker(campaignQueue, sendCampaign),
    worker(welcomeQueue, welcomeSubscriber),
  ],
  sweeps: [
    { name: 'plan-digests', cron: '5 * * * *', run: planDigests },
    { name: 'send-campaigns', cron: '* * * * *', run: sendDueCampaigns },
    { name: 'forget-inbox-signals', cron: '*/10 * * * *', run: forgetOldSignals },
    { name: 'forget-old-notifications', cron: '40 3 * * *', run: forgetOldNotifications },
  ],
  async start(shop) {
    await resumeCampaigns(shop);
    return startHub(shop);
  },
};
