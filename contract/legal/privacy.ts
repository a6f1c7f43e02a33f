import { DELETION_GRACE_PERIOD_DAYS, MINIMUM_AGE } from '../accounts';
import type { LegalText, Operator } from './types';

export function buildEnglishPrivacyNotice({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Privacy notice',
    summary: `${name} is responsible for your data on Afterglow. We use it to run the app and keep it safe. We don’t sell it.`,
    sections: [
      {
        heading: 'What we keep',
        paragraphs: ['Most of it is what you give us:'],
        items: [
          'Account: your e-mail address or Apple or Google identifier, profile, interests, settings, language, time zone, country and signed-in devices.',
          'Content: posts, reels, stories, voice notes, comments, messages and conversations with Wisp.',
          'Activity: follows, likes, story views, hubs, lives, blocks and reports.',
          'Purchases: store transaction numbers, coins and gifts. We never see your payment details.',
          'Technical data: your IP address, used to connect you and limit abuse, and error logs.',
        ],
      },
      {
        heading: 'Why we use it',
        paragraphs: [
          'We use your data to provide the service you asked for, which includes ranking For you and suggestions by your interests and follows. We also use it in our legitimate interest to prevent abuse and fraud, and to meet legal duties.',
          'Usage is tracked across other companies’ apps only if you turn tracking on in Afterglow and allow it on your phone. It is off by default.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Other members see your name, handle, picture, bio and interests. You choose who sees your posts and who can message you. Location and camera details are removed from the photos and videos you upload.',
          'Messages are not end-to-end encrypted. Our moderators can see content that is reported. They can’t open your conversation with Wisp, and see a reply only if you report it.',
        ],
      },
      {
        heading: 'Who we work with',
        paragraphs: [
          'Our hosting and e-mail providers process data on our behalf. Apple and Google take part when you sign in with them or buy coins. If Wisp uses a model run by another company, the app asks before your words are sent there. We disclose data to authorities when the law requires it or to protect someone’s life or a child’s safety.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Content stays until you delete it. Stories move to your private archive after 24 hours. Live sound and video are relayed, not recorded.',
          `A deleted account is hidden at once and erased after ${DELETION_GRACE_PERIOD_DAYS} days. Records needed for accounting, fraud prevention or safety may be kept longer.`,
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app stores your sign-in, recent content and unsent items so that it works offline. Signing out removes them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `In Settings you can correct your profile, download your data, withdraw a consent and delete your account. To object to a use of your data or ask us to restrict it, write to ${contactEmail}. You can also complain to your data protection authority.`,
        ],
      },
      {
        heading: 'Children',
        paragraphs: [
          `Afterglow is not for children under ${MINIMUM_AGE}. If you believe a younger child has an account, write to ${contactEmail} and we will close it.`,
        ],
      },
    ],
  };
}

export function buildFrenchPrivacyNotice({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Politique de confidentialité',
    summary: `${name} est responsable de vos données sur Afterglow. Elles servent à faire fonctionner l’application et à la garder sûre. Nous ne les vendons pas.`,
    sections: [
      {
        heading: 'Ce que nous conservons',
        paragraphs: ['Il s’agit surtout de ce que vous nous confiez\u00a0:'],
        items: [
          'Compte\u00a0: adresse e-mail ou identifiant Apple ou Google, profil, centres d’intérêt, réglages, langue, fuseau horaire, pays et appareils connectés.',
          'Contenus\u00a0: publications, reels, stories, notes vocales, commentaires, messages et conversations avec Wisp.',
          'Activité\u00a0: abonnements, mentions J’aime, stories vues, hubs, lives, blocages et signalements.',
          'Achats\u00a0: numéros de transaction, pièces et cadeaux. Nous ne voyons jamais vos coordonnées bancaires.',
          'Données techniques\u00a0: votre adresse IP, pour vous connecter et limiter les abus, et des journaux d’erreurs.',
        ],
      },
      {
        heading: 'Pourquoi nous les utilisons',
        paragraphs: [
          'Vos données servent à fournir le service demandé, y compris à classer le fil Pour vous et les suggestions selon vos centres d’intérêt et vos abonnements. Elles servent aussi notre intérêt légitime à prévenir les abus et la fraude, et le respect de nos obligations légales.',
          'Le suivi dans les applications d’autres entreprises n’a lieu que si vous l’activez dans Afterglow et l’autorisez sur votre téléphone. Il est désactivé par défaut.',
        ],
      },
      {
        heading: 'Qui les voit',
        paragraphs: [
          'Les autres membres voient votre nom, votre pseudo, votre photo, votre bio et vos centres d’intérêt. Vous choisissez qui voit vos publications et qui peut vous écrire. Le lieu et les informations sur l’appareil sont retirés de vos photos et vidéos.',
          'Les messages ne sont pas chiffrés de bout en bout. Notre équipe de modération peut voir les contenus signalés. Elle ne peut pas ouvrir votre conversation avec Wisp et ne voit une réponse que si vous la signalez.',
        ],
      },
      {
        heading: 'Avec qui nous travaillons',
        paragraphs: [
          'Nos prestataires d’hébergement et d’e-mail traitent des données pour notre compte. Apple et Google interviennent si vous les utilisez pour vous connecter ou acheter des pièces. Si Wisp repose sur le modèle d’une autre entreprise, l’application demande votre accord avant de lui transmettre vos messages. Nous communiquons des données aux autorités lorsque la loi l’impose, ou pour protéger une vie ou un enfant.',
        ],
      },
      {
        heading: 'Combien de temps',
        paragraphs: [
          'Vos contenus restent jusqu’à ce que vous les supprimiez. Les stories rejoignent vos archives privées après 24 heures. Le son et l’image des lives sont relayés, pas enregistrés.',
          `Un compte supprimé est aussitôt masqué, puis effacé au bout de ${DELETION_GRACE_PERIOD_DAYS} jours. Les données nécessaires à la comptabilité, à la lutte contre la fraude ou à la sécurité peuvent être conservées plus longtemps.`,
        ],
      },
      {
        heading: 'Sur votre téléphone',
        paragraphs: [
          'L’application garde votre connexion, les contenus récents et les envois en attente pour fonctionner hors ligne. La déconnexion les efface.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          `Dans les réglages, vous pouvez corriger votre profil, télécharger vos données, retirer un consentement et supprimer votre compte. Pour vous opposer à un traitement ou en demander la limitation, écrivez à ${contactEmail}. Vous pouvez aussi saisir votre autorité de protection des données.`,
        ],
      },
      {
        heading: 'Enfants',
        paragraphs: [
          `Afterglow est interdit aux moins de ${MINIMUM_AGE} ans. Si vous pensez qu’un enfant plus jeune a un compte, écrivez à ${contactEmail} et nous le fermerons.`,
        ],
      },
    ],
  };
}
