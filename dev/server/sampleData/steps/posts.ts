import { postRoutes } from '@afterglow/contract/posts';
import { HOUR_MS } from '../../../../backend/src/clock';
import { createRandom } from '../artwork';
import { getSampleId, type Community } from '../community';
import { PEOPLE, PERSON_KEYS, type PersonKey } from '../content/people';
import type { SamplePost } from '../content/postTypes';
import { getSeed, uploadSampleMedia } from './media';
import { submitReport } from './reports';

const ENGAGEMENT_PROBABILITY = 0.72;
/** Each like or comment has this fraction of the previous one's age. */
const ENGAGEMENT_AGE_RATIO = 0.92;
/** Few, so that most accounts open on a rail of unseen stories. */
const STORY_VIEWERS: PersonKey[] = ['kenji', 'odile', 'dex'];

function listAudience(authorKey: PersonKey): PersonKey[] {
  const { profile, pendingFollowers = [] } = PEOPLE[authorKey];
  const isFollower = (personKey: PersonKey) =>
    PEOPLE[personKey].follows.includes(authorKey) && !pendingFollowers.includes(personKey);
  return PERSON_KEYS.filter(
    personKey => personKey !== authorKey && (!profile.isPrivate || isFollower(personKey)),
  );
}

async function addEngagement(community: Community, post: SamplePost): Promise<void> {
  const params = { id: getSampleId(post.key) };
  const random = createRandom(getSeed(post.key));
  const route = post.kind === 'story' ? postRoutes.viewStory : postRoutes.likePost;
  const audience = post.kind === 'story' ? STORY_VIEWERS : listAudience(post.author);
  let ageMs = post.ageHours * HOUR_MS;

  for (const personKey of audience) {
    if (random(0, 1) > ENGAGEMENT_PROBABILITY) continue;
    ageMs *= ENGAGEMENT_AGE_RATIO;
    await community.getClient(personKey, ageMs).call(route, { params });
  }
  for (const [index, [author, text, report]] of (post.comments ?? []).entries()) {
    const id = getSampleId(`${post.key}/comment/${index}`);
    ageMs *= ENGAGEMENT_AGE_RATIO;
    await community
      .getClient(author, ageMs)
      .call(postRoutes.createComment, { params, body: { id, text } });
    if (report) await submitReport(community, 'comment', id, report);
  }
}

export async function publishPost(community: Community, post: SamplePost): Promise<void> {
  const { key, kind, author, ageHours, caption } = post;
  const id = getSampleId(key);
  const mediaIds: string[] = [];
  for (const [index, media] of post.media.entries()) {
    mediaIds.push(
      await uploadSampleMedia(community, {
        key: `${key}/media/${index}`,
        owner: author,
        purpose: kind,
        media,
      }),
    );
  }
  await community
    .getClient(author, ageHours * HOUR_MS)
    .call(postRoutes.createPost, { body: { id, kind, mediaIds, caption } });
  await addEngagement(community, post);
  if (post.report) await submitReport(community, 'post', id, post.report);
}
