import { accountRoutes } from '@afterglow/contract/accounts';
import { coinRoutes } from '@afterglow/contract/coins';
import { peopleRoutes } from '@afterglow/contract/people';
import { DAY_MS } from '../../../../backend/src/clock';
import { uploadMedia } from '../../mediaUploader';
import { createPortrait } from '../artwork';
import { COMMUNITY_AGE_MS, type Community } from '../community';
import { PEOPLE, PERSON_KEYS, type PersonKey } from '../content/people';
import { IMAGE_SIZES, renderPhoto } from '../rendering';

export async function createProfile(community: Community, personKey: PersonKey): Promise<void> {
  const { profile, bio } = PEOPLE[personKey];
  const client = community.getClient(personKey, COMMUNITY_AGE_MS);
  await client.call(accountRoutes.completeOnboarding, { body: profile });
  await client.call(accountRoutes.updateMe, { body: { bio } });
}

export async function uploadAvatar(community: Community, personKey: PersonKey): Promise<void> {
  const client = community.getClient(personKey);
  const photo = await renderPhoto(createPortrait(PEOPLE[personKey].portrait), IMAGE_SIZES.avatar);
  const { id } = await uploadMedia(client, photo, { purpose: 'avatar' });
  await client.call(accountRoutes.updateMe, { body: { avatarMediaId: id } });
}

export async function createFollows(community: Community, followerKey: PersonKey): Promise<void> {
  const ageMs = COMMUNITY_AGE_MS - (PERSON_KEYS.indexOf(followerKey) + 1) * DAY_MS;
  for (const followeeKey of PEOPLE[followerKey].follows) {
    const { state } = await community
      .getClient(followerKey, ageMs)
      .call(peopleRoutes.followUser, { params: { id: community.getUserId(followeeKey) } });
    if (state === 'active' || PEOPLE[followeeKey].pendingFollowers?.includes(followerKey)) continue;
    await community
      .getClient(followeeKey, ageMs)
      .call(peopleRoutes.acceptFollowRequest, { params: { id: community.getUserId(followerKey) } });
  }
}

export async function buyCoins(community: Community, personKey: PersonKey): Promise<void> {
  const productId = PEOPLE[personKey].coinProductId;
  if (!productId) return;
  const client = community.getClient(personKey);
  const ledger = await client.call(coinRoutes.listLedgerEntries);
  if (ledger.items.length > 0) return;

  const response = await fetch(`${community.server.url}/dev/store/purchases`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ userId: community.getUserId(personKey), productId }),
  });
  await client.call(coinRoutes.verifyPurchase, {
    body: coinRoutes.verifyPurchase.body.parse(await response.json()),
  });
}
