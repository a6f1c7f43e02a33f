import { DELETION_GRACE_PERIOD_DAYS, MINIMUM_AGE } from '../accounts';
import type { LegalText, Operator } from './types';

export function buildEnglishTerms({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Terms of use',
    summary: `These terms are the agreement between you and ${name}, which runs Afterglow. You accept them by creating an account.`,
    sections: [
      {
        heading: 'Who can join',
        paragraphs: [
          `You must be at least ${MINIMUM_AGE} years old, or older where the law of your country requires it. If you are not yet an adult, you need the permission of a parent or guardian.`,
          'Your account is yours alone. Keep your sign-in codes to yourself, and don’t pose as someone else.',
        ],
      },
      {
        heading: 'What you share',
        paragraphs: [
          'What you post, send or broadcast remains yours. You give us a worldwide, non-exclusive, free licence to store it, convert it and show it to the audience you chose, only in order to run Afterglow. The licence ends when the content is erased.',
          'Share only what you have the right to share.',
        ],
      },
      {
        heading: 'How to behave',
        paragraphs: ['Our safety standards are part of these terms. You also agree not to:'],
        items: [
          'break the law or infringe other people’s rights;',
          'send spam, deceive people or inflate counts;',
          'collect other people’s data, or access accounts that are not yours;',
          'disrupt the service or evade a block or a suspension.',
        ],
      },
      {
        heading: 'Coins and gifts',
        paragraphs: [
          'Coins are bought through your app store and spent on gifts in live rooms. Coins and gifts have no cash value and can’t be transferred. A host earns no money from gifts, and a sent gift can’t be taken back.',
          'Refunds follow your store’s rules. When a purchase is refunded, its coins are removed from your balance. Unspent coins are lost when your account is erased.',
        ],
      },
      {
        heading: 'Wisp',
        paragraphs: [
          'Wisp is an AI, not a person or a professional. It can be wrong, gives no medical, legal or financial advice, and may not be suitable for some minors. In an emergency, call your local emergency number.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          `We may hide content, end a live or suspend an account that breaks these terms. If your account is suspended, the app shows the reason. To contest a decision, write to ${contactEmail}.`,
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: [
          `You can delete your account in Settings at any time. It disappears at once and is erased after ${DELETION_GRACE_PERIOD_DAYS} days. Until then, you can sign in to restore it.`,
        ],
      },
      {
        heading: 'Our responsibility',
        paragraphs: [
          'We work to keep Afterglow available, but can’t promise that it will always be free of interruptions or errors. As far as the law allows, we are not liable for what members share or for indirect losses. Nothing here limits the rights that consumer law gives you.',
        ],
      },
      {
        heading: 'Changes and contact',
        paragraphs: [
          `We will tell you before a significant change to these terms takes effect. Questions go to ${contactEmail}.`,
        ],
      },
    ],
  };
}

export function buildFrenchTerms({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Conditions d’utilisation',
    summary: `Ces conditions forment le contrat entre vous et ${name}, qui exploite Afterglow. Vous les acceptez en créant un compte.`,
    sections: [
      {
        heading: 'Qui peut s’inscrire',
        paragraphs: [
          `Vous devez avoir au moins ${MINIMUM_AGE} ans, ou davantage si la loi de votre pays l’exige. Avant votre majorité, il vous faut l’accord d’un parent ou d’un tuteur.`,
          'Votre compte est personnel. Ne communiquez pas vos codes de connexion et ne vous faites pas passer pour quelqu’un d’autre.',
        ],
      },
      {
        heading: 'Ce que vous partagez',
        paragraphs: [
          'Ce que vous publiez, envoyez ou diffusez vous appartient. Vous nous accordez une licence mondiale, non exclusive et gratuite pour le stocker, le convertir et le montrer au public que vous avez choisi, dans le seul but de faire fonctionner Afterglow. Elle prend fin à l’effacement du contenu.',
          'Ne partagez que ce que vous avez le droit de partager.',
        ],
      },
      {
        heading: 'Votre comportement',
        paragraphs: [
          'Nos règles de sécurité font partie de ces conditions. Vous vous engagez aussi à ne pas\u00a0:',
        ],
        items: [
          'enfreindre la loi ou les droits d’autrui\u00a0;',
          'envoyer du spam, tromper les autres ou gonfler des compteurs\u00a0;',
          'collecter les données d’autrui ou accéder à un compte qui n’est pas le vôtre\u00a0;',
          'perturber le service ou contourner un blocage ou une suspension.',
        ],
      },
      {
        heading: 'Pièces et cadeaux',
        paragraphs: [
          'Les pièces s’achètent dans votre boutique d’applications et servent à offrir des cadeaux pendant les lives. Pièces et cadeaux n’ont aucune valeur monétaire et ne sont pas cessibles. L’hôte ne gagne pas d’argent grâce aux cadeaux, et un cadeau envoyé ne peut pas être repris.',
          'Les remboursements suivent les règles de votre boutique. Les pièces d’un achat remboursé sont retirées de votre solde. Les pièces restantes sont perdues à l’effacement du compte.',
        ],
      },
      {
        heading: 'Wisp',
        paragraphs: [
          'Wisp est une IA, pas une personne ni un professionnel. Wisp peut se tromper, ne donne aucun conseil médical, juridique ou financier et peut ne pas convenir à certains mineurs. En cas d’urgence, appelez les secours.',
        ],
      },
      {
        heading: 'Modération',
        paragraphs: [
          `Nous pouvons masquer un contenu, arrêter un live ou suspendre un compte qui enfreint ces conditions. En cas de suspension, l’application en indique le motif. Pour contester une décision, écrivez à ${contactEmail}.`,
        ],
      },
      {
        heading: 'Partir',
        paragraphs: [
          `Vous pouvez supprimer votre compte à tout moment dans les réglages. Il disparaît aussitôt, puis est effacé au bout de ${DELETION_GRACE_PERIOD_DAYS} jours. D’ici là, vous pouvez vous reconnecter pour le restaurer.`,
        ],
      },
      {
        heading: 'Notre responsabilité',
        paragraphs: [
          'Nous veillons à la disponibilité d’Afterglow, sans pouvoir garantir l’absence d’interruptions ou d’erreurs. Dans les limites de la loi, nous ne répondons ni de ce que partagent les membres ni des dommages indirects. Rien ici ne restreint vos droits de consommateur.',
        ],
      },
      {
        heading: 'Modifications et contact',
        paragraphs: [
          `Nous vous préviendrons avant toute modification importante de ces conditions. Pour toute question\u00a0: ${contactEmail}.`,
        ],
      },
    ],
  };
}
