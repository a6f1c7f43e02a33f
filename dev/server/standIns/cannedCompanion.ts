import type { Mood } from '@afterglow/contract/companion';
import type { Language } from '@afterglow/contract/core';
import type { LanguageModel } from '../../../backend/src/adapters/languageModel';

type ReplyKind = Mood | 'crisis' | 'ideas' | 'feedback' | 'motivation';

const KEYWORDS: [ReplyKind, RegExp][] = [
  ['feedback', /feedback|caption|bio\b|avis|légende/i],
  ['ideas', /idea|idée|reel|story|live/i],
  ['motivation', /motivat|stuck|start|step|bloqu|étape/i],
];

const REPLIES: Record<Language, Record<ReplyKind, string>> = {
  en: {
    crisis:
      'I’m really glad you told me. You deserve support from a person right now. Please call the line below, or reach out to someone you trust. Are you safe at the moment?',
    ideas:
      'Three you could make today:\n1. One place, filmed at three times of day.\n2. Your first try at something, next to your latest.\n3. A voice note about a sound you love.\nWhich one feels most like you?',
    feedback:
      'A good test: does the first line work on its own? Lead with the most surprising detail, cut the warm-up, and end on something people can answer.',
    motivation:
      'Make it small enough that it feels almost silly: ten minutes, one take, no need to post it. What would the ten-minute version be?',
    great: 'That’s lovely to hear. What made today a good one?',
    okay: 'I’m listening. Would you like ideas, feedback, or just to talk it through?',
    low: 'That sounds heavy, and there’s no need to fix it right now. Do you want to tell me what’s been weighing on you?',
    stressed:
      'That’s a lot to hold at once. Take one slow breath. If only one thing got done today, which would help most?',
    angry:
      'It makes sense to be angry when something matters to you. Say it here before you reply to anyone. What happened?',
  },
  fr: {
    crisis:
      'Merci de me l’avoir dit. Vous méritez le soutien d’une personne, maintenant. Appelez le numéro ci-dessous ou contactez quelqu’un de confiance. Êtes-vous en sécurité en ce moment ?',
    ideas:
      'Trois idées pour aujourd’hui :\n1. Un même lieu, filmé à trois moments de la journée.\n2. Votre premier essai, à côté du dernier.\n3. Une note vocale sur un son que vous aimez.\nLaquelle vous ressemble le plus ?',
    feedback:
      'Un bon test : la première ligne tient-elle toute seule ? Commencez par le détail le plus surprenant et terminez par une question.',
    motivation:
      'Visez tout petit : dix minutes, une seule prise, sans obligation de publier. À quoi ressemblerait cette version ?',
    great: 'Quelle bonne nouvelle ! Qu’est-ce qui a rendu cette journée si belle ?',
    okay: 'Je vous écoute. Voulez-vous des idées, un avis, ou simplement en parler ?',
    low: 'Cela semble lourd à porter, et rien ne presse. Voulez-vous me dire ce qui vous pèse ?',
    stressed:
      'Cela fait beaucoup à la fois. Respirez lentement. Si une seule chose était faite aujourd’hui, laquelle aiderait le plus ?',
    angry:
      'La colère est normale quand quelque chose compte. Dites-le ici avant de répondre à qui que ce soit. Que s’est-il passé ?',
  },
};

export function createCannedCompanion(): LanguageModel {
  return {
    async generateReply({ text, mood, language, isFlagged }) {
      const keywordKind = KEYWORDS.find(([, pattern]) => pattern.test(text))?.[0];
      return REPLIES[language][isFlagged ? 'crisis' : (keywordKind ?? mood ?? 'okay')];
    },
    detectSelfHarm: async () => false,
  };
}
