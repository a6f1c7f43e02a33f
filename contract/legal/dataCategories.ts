import { DELETION_GRACE_PERIOD_DAYS } from '../accounts';
import type { Language } from '../core';
import { LIVE_COMMENT_RETENTION_DAYS } from '../live';
import { STORY_LIFETIME_HOURS } from '../posts';
import {
  EXPORT_RETENTION_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  SESSION_IDLE_TIMEOUT_DAYS,
} from '../privacy';

export const DATA_CATEGORY_NAMES = [
  'account',
  'devices',
  'content',
  'activity',
  'lives',
  'companion',
  'coins',
  'reports',
  'exports',
] as const;
export type DataCategoryName = (typeof DATA_CATEGORY_NAMES)[number];

export interface DataCategory {
  title: string;
  contents: string;
  purpose: string;
  retention: string;
}

/** What the server stores. Both "Your data" and the privacy notice show this text. */
export const DATA_CATEGORIES: Record<Language, Record<DataCategoryName, DataCategory>> = {
  en: {
    account: {
      title: 'Account',
      contents:
        'Your e-mail address, any Apple or Google identifier, and your profile, interests, settings, language, time zone and country.',
      purpose: 'To sign you in, show your profile and suggest things you may like.',
      retention: `Until you delete your account. It is then hidden at once and erased after ${DELETION_GRACE_PERIOD_DAYS} days.`,
    },
    devices: {
      title: 'Devices',
      contents:
        'Each signed-in device’s name, when it was last used, and its address for notifications. Your IP address is used to connect you and limit abuse, but isn’t saved with your account.',
      purpose: 'To keep you signed in and send you notifications.',
      retention: `Until the device is signed out, or goes unused for ${SESSION_IDLE_TIMEOUT_DAYS} days.`,
    },
    content: {
      title: 'Posts and messages',
      contents:
        'Your posts, reels, stories, voice notes, comments and messages. Location and camera details are removed from photos and videos.',
      purpose: 'To show them to the people you chose.',
      retention: `Until you delete them or your account. Stories move to your private archive after ${STORY_LIFETIME_HOURS} hours. A direct chat is erased with either person’s account.`,
    },
    activity: {
      title: 'Activity',
      contents:
        'Your follows, blocks, likes (also those you took back), reactions, story views, hubs and notifications.',
      purpose: 'To build your feeds, respect your blocks and tell you what’s new only once.',
      retention: `Notifications are kept for ${NOTIFICATION_RETENTION_DAYS} days, and an ended follow for one. The rest goes when you undo it, or with the post or your account. A hub you own passes to another member.`,
    },
    lives: {
      title: 'Lives',
      contents:
        'Titles, times, audience numbers, comments and who is in the room. Sound and video are never recorded.',
      purpose: 'To run the room and look into reports about it.',
      retention: `The list of people goes when the live ends, and comments after ${LIVE_COMMENT_RETENTION_DAYS} days. The rest goes with the host’s account.`,
    },
    companion: {
      title: 'Wisp',
      contents:
        'Your conversation, the moods you picked, whether a message led to crisis support, and how many you sent today.',
      purpose: 'So that Wisp can follow the conversation and offer help.',
      retention:
        'Until you clear the conversation or your account is erased. Crisis referrals are also counted by day, without names.',
    },
    coins: {
      title: 'Coins and gifts',
      contents:
        'Your purchases with their store transaction numbers, your balance and the gifts you sent. We never see your payment details.',
      purpose: 'To keep your balance right and handle refunds.',
      retention:
        'Your coin history goes with your account. Purchases and gifts stay without your name, so that a receipt can’t be used twice and hosts’ totals stay right.',
    },
    reports: {
      title: 'Reports',
      contents:
        'Reports, moderators’ decisions, and a copy of anything that is reported or caught by the word filter, which never reads direct messages. In a chat, the copy includes the five messages before; in a live, the recent comments.',
      purpose:
        'To keep people safe. Only moderators see the copy, and no one is told who reported them.',
      retention:
        'The copy stays until a moderator decides, even if the original or the account is deleted. Once your account is erased, reports and decisions stay only without your name.',
    },
    exports: {
      title: 'Copies of your data',
      contents: 'The file we prepare when you ask for your data.',
      purpose: 'So that you, and only you, can download it.',
      retention: `For ${EXPORT_RETENTION_DAYS} days, or until you ask for a new one.`,
    },
  },
  fr: {
    account: {
      title: 'Compte',
      contents:
        'Votre adresse e-mail, votre éventuel identifiant Apple ou Google, votre profil, vos centres d’intérêt, vos réglages, votre langue, votre fuseau horaire et votre pays.',
      purpose: 'Pour vous connecter, afficher votre profil et vous faire des suggestions.',
      retention: `Jusqu’à la suppression de votre compte. Il est alors aussitôt masqué, puis effacé au bout de ${DELETION_GRACE_PERIOD_DAYS} jours.`,
    },
    devices: {
      title: 'Appareils',
      contents:
        'Le nom de chaque appareil connecté, sa dernière utilisation et son adresse de notification. Votre adresse IP sert à vous connecter et à limiter les abus, mais n’est pas enregistrée avec votre compte.',
      purpose: 'Pour maintenir votre connexion et vous envoyer des notifications.',
      retention: `Jusqu’à la déconnexion de l’appareil, ou après ${SESSION_IDLE_TIMEOUT_DAYS} jours sans utilisation.`,
    },
    content: {
      title: 'Publications et messages',
      contents:
        'Vos publications, reels, stories, notes vocales, commentaires et messages. Le lieu et les informations sur l’appareil sont retirés des photos et vidéos.',
      purpose: 'Pour les montrer aux personnes que vous avez choisies.',
      retention: `Jusqu’à leur suppression ou celle de votre compte. Les stories rejoignent vos archives privées après ${STORY_LIFETIME_HOURS} heures. Une conversation privée est effacée avec le compte de l’une ou l’autre personne.`,
    },
    activity: {
      title: 'Activité',
      contents:
        'Vos abonnements, blocages, mentions J’aime (même retirées), réactions, stories vues, hubs et notifications.',
      purpose:
        'Pour composer vos fils, respecter vos blocages et ne signaler chaque nouveauté qu’une fois.',
      retention: `Les notifications sont gardées ${NOTIFICATION_RETENTION_DAYS} jours, et un abonnement terminé un jour. Le reste disparaît quand vous l’annulez, ou avec la publication ou votre compte. Un hub qui vous appartient passe à un autre membre.`,
    },
    lives: {
      title: 'Lives',
      contents:
        'Les titres, horaires, chiffres d’audience, commentaires et personnes présentes. Le son et l’image ne sont jamais enregistrés.',
      purpose: 'Pour faire fonctionner le live et examiner les signalements.',
      retention: `La liste des personnes disparaît à la fin du live, et les commentaires après ${LIVE_COMMENT_RETENTION_DAYS} jours. Le reste est effacé avec le compte de l’hôte.`,
    },
    companion: {
      title: 'Wisp',
      contents:
        'Votre conversation, les humeurs choisies, les messages ayant conduit à une aide d’urgence et le nombre de messages du jour.',
      purpose: 'Pour que Wisp suive la conversation et propose de l’aide.',
      retention:
        'Jusqu’à l’effacement de la conversation ou de votre compte. Les orientations vers une aide d’urgence sont aussi comptées par jour, sans nom.',
    },
    coins: {
      title: 'Pièces et cadeaux',
      contents:
        'Vos achats et leurs numéros de transaction, votre solde et les cadeaux offerts. Nous ne voyons jamais vos coordonnées bancaires.',
      purpose: 'Pour tenir votre solde à jour et traiter les remboursements.',
      retention:
        'Votre historique disparaît avec votre compte. Les achats et cadeaux restent, sans votre nom, pour qu’un reçu ne serve pas deux fois et que les totaux des hôtes restent justes.',
    },
    reports: {
      title: 'Signalements',
      contents:
        'Les signalements, les décisions de modération et une copie de ce qui est signalé ou repéré par le filtre de mots, qui ne lit jamais les messages privés. La copie inclut les cinq messages précédents d’une conversation, ou les commentaires récents d’un live.',
      purpose:
        'Pour protéger chacun. Seule la modération voit la copie, et personne n’apprend qui l’a signalé.',
      retention:
        'La copie reste jusqu’à la décision, même si l’original ou le compte est supprimé. Une fois votre compte effacé, signalements et décisions ne subsistent que sans votre nom.',
    },
    exports: {
      title: 'Copies de vos données',
      contents: 'Le fichier que nous préparons quand vous demandez vos données.',
      purpose: 'Pour que vous puissiez le télécharger. Personne d’autre n’y a accès.',
      retention: `Pendant ${EXPORT_RETENTION_DAYS} jours, ou jusqu’à votre prochaine demande.`,
    },
  },
};
