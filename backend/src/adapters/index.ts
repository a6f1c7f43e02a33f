import type { Coordination } from './coordination';
import type { IdentityProviders } from './identity';
import type { LanguageModel } from './languageModel';
import type { Mailer } from './mail';
import type { MediaStore } from './mediaStore';
import type { PushSender } from './pushSender';
import type { StoreReceipts } from './storeReceipts';

/** The external services that an entry point injects. null means that the service is off. */
export interface Adapters {
  coordination: Coordination;
  mailer: Mailer;
  mediaStore: MediaStore;
  identity: IdentityProviders;
  storeReceipts: StoreReceipts | null;
  languageModel: LanguageModel | null;
  pushSender: PushSender | null;
}
