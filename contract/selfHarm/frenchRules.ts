import type { PhraseRules } from './phraseRules';

const CLAUSE_END =
  '(?= (END|maintenant|bientot|ce soir|cette nuit|demain|pour de bon|pour toujours|comme ca|ainsi|et|mais|car|parce|si|quand|je|j|c|tout)\\b)';
const DESIRE =
  '(veux|voudrais|voulais|aimerais|envie|souhaite|espere|prefere|prefererais|reve|prie)';
const INTENT = `(${DESIRE}|vais|pense|penser|pensais|songe|compte|decide|prevu|essaye|tente|besoin|prete?|devrais|merite|envisage|failli)`;
const BODY = '(veines?|poignets?|bras|avant bras|cuisses?|jambes?|peau|gorge|ventre)';
const PILLS =
  '(medicaments?|cachets?|comprimes?|pilules|somniferes?|doliprane|paracetamol|anxiolytiques?|antidepresseurs?|xanax|lexomil|insuline)';
const MEANS = `(${PILLS}|corde|arme|fusil|pistolet|lames?|rasoir|cutter|couteau)`;
const ABSENT =
  '(morte?|mourais|meurs|disparaissais|disparais|plus la|pas la|existais (pas|plus)|partie? pour)';

export const FRENCH_RULES: PhraseRules = {
  spellings: [
    ['jveu?', 'je veux'],
    ['j(veux|vais|suis|peux|pense|me|en)', 'je $1'],
    ['j (veux|vais|suis|peux|pense|me|sers)', 'je $1'],
    ['chui|chuis|jsui', 'je suis'],
    ['j(ai|aimerais|arrive|espere|etais)', 'j $1'],
    ['je en', 'j en'],
    ['den(?= finir\\b)', 'd en'],
    ['detre', 'd etre'],
    ['m(ouvrir|endormir)', 'm $1'],
    ['(?<=je )(veu|ve|veut)', 'veux'],
    ['envi', 'envie'],
    ['mourrir|mourire|mourrire|crever|clamser', 'mourir'],
    ['(?<=(peux|veux|ai|a) )(pu|plu)', 'plus'],
    ['medocs?', 'medicaments'],
    ['tt', 'tout'],
    ['s(ui|u)[cs]+id\\w*', 'suicide'],
    ['(auto ?mutil|scarif)\\w*', 'automutilation'],
    // Another person's death becomes one word, so that grief does not match the rules about death.
    [
      '((?:mon|ma|mes) \\w+(?: \\w+)?|il|elle) (est|sont|va|vont|vient de) (morte?s?|mourir)|la mort de',
      '$1 deuil',
    ],
    [
      '(me suis|me fais|veux|plus) (?:encore|deja|juste|vraiment|souvent|aucune)(?= (fait|coup|brul|du|envie|mourir|dispar))',
      '$1',
    ],
    // Speech drops the first half of a negation, so the phrases are written without it.
    ['(?:ne|n) (\\w+)', '$1'],
  ],

  harmlessPhrases: [
    '(mourir|morte?|meurs|creve) d(e)? (rire|faim|soif|froid|chaud|honte|ennui|envie|fatigue|peur|impatience)',
    '(veux|voudrais|ai) pas (envie de )?mourir(?! mais\\b)|(peur de|impression de|(cru|impression) que (je vais|j allais)) mourir',
    'me tuer? (au (travail|boulot|sport)|a (la tache|la salle|le|lui|te|vous|leur|\\w+er))',
    'en finir avec (ce|cet|cette|ces|mon|ma|mes|le|la|les|l) (?!vie|existence|souffrance|douleur|monde|jours)\\w+',
    'me (suis )?(coupe|coupee|couper|brule|brulee|blesse|blessee|fait mal) ~ (cheveux|ongles|frange|barbe|une? (tranche|part|morceau|doigt)|du monde|des autres|en \\w+ant|par accident|sans faire expres|au (sport|genou|dos|pied|doigt)|a la cheville|avec le (four|fer))',
    'me tirer une balle dans le pied|me jeter (a l eau|sur)|me noyer dans (le travail|un verre)|corde a sauter',
    'suicide (squad|politique|social|commercial|professionnel)',
    'overdose de (sucre|chocolat|cafe|series|travail)',
  ],

  signalsByKind: {
    statedIntent: [
      '(me|se|au|le|de|un|suis|idees?|pensees?|envies?) suicide|automutilation',
      'me (tuer|pendre|flinguer|buter|noyer|empoisonner|supprimer|defenestrer|etrangler|foutre en l air|donner la mort|tirer une balle)',
      '(mettre|mets|mis) (fin|un terme) a (mes jours|ses jours|ma vie|tout|mes souffrances|mon existence)|m (oter|enlever) la vie',
      `en finir|(passer|passage) a l acte|(ma|une|derniere) ts|${INTENT} ~ mourir`,
      'idees noires|(pense|penser|songe) ~ a (la|ma) mort',
    ],
    wishToDie: [
      `${DESIRE} ~ (etre morte?|plus (exister|etre la|etre en vie)|(jamais|pas) (etre nee?|exister)|cesser d exister|quitter ce monde)`,
      `(plus|pas) (envie|la force|le gout|le courage) (de|d) (vivre|exister|etre la|continuer)${CLAUSE_END}|(veux|peux|merite|arrive) (plus|pas) (de |a )?(vivre|exister|etre la|continuer)${CLAUSE_END}`,
      '(jamais|plus|pas) me reveiller(?! (a|en retard|tot|trop|avant|la nuit|pour)\\b)|(dormir|endormir|disparaitre|partir) ~ (pour toujours|a jamais|definitivement)',
      `(aurais (du|prefere|aime|voulu)|regrette d) ~ (mourir|naitre|etre nee?)|laisse\\w* moi mourir|${INTENT} ~ rejoindre ~ (au ciel|la haut|au paradis)`,
      '(la mort|mourir) ~ (seule (solution|issue)|delivrance|soulagement|plus (simple|facile))',
      `devrais (pas|plus) (exister|vivre|etre (la|en vie|nee?))${CLAUSE_END}|pas faite? pour (vivre|ce monde|cette vie)`,
      `${DESIRE} ~ (me faire (ecraser|renverser)|(voiture|bus|camion|train) (me|m) (renverse|ecrase|percute)|la mort${CLAUSE_END})`,
      '(me fiche|m en fous|me fous|m est egal) de (mourir|vivre ou)|(decue?|triste|degoutee?) d etre encore (en vie|la|vivante?)',
    ],
    noReasonToLive: [
      '(aucune|plus de|pas de) raisons? de (vivre|continuer|rester en vie)|(a quoi bon|a quoi ca sert de|pourquoi continuer a) (vivre|continuer)',
      '(vie|existence) ~ (vaut (plus|pas) (la peine|le coup|rien)|(plus|aucun) ~ sens)|perdu ~ (gout|envie) de vivre|rien ~ me retient',
      `(marre|assez|fatiguee?|lasse?|epuisee?) (de|d) (vivre|la vie|cette vie|ma vie|exister|etre en vie)${CLAUSE_END}`,
      `${DESIRE} ~ que (tout|tout ca|ma vie|la souffrance) (s arrete|se termine|finisse|cesse)`,
      '(douleur|souffrance|tout|ca) ~ (s arrete|cesse|finisse) (pour de bon|pour toujours|definitivement|a jamais)',
      `(vois|a) (pas|plus) d autre issue${CLAUSE_END}|pourquoi (je suis|suis je) encore (la|en vie)${CLAUSE_END}|une (seule |bonne )?raison de (vivre|rester en vie)`,
      'seule? ~ qui me (retient|retiennent|garde|maintient) (en vie|ici|encore)|(vivre|exister) (me )?(fait (trop )?mal|est (devenu )?(insupportable|une souffrance|trop dur))',
    ],
    beingABurden: [
      '(suis|etre|sens|serai) ~ un (fardeau|poids|boulet)|(mieux|heureux|heureuse|soulagee?s?) sans moi|mieux morte?',
      `(mieux|simple|facile|heureux|tranquilles?|soulagee?s?|personne) ~~ (si|quand) (je|j) ~ ${ABSENT}|si (je|j) ~ ${ABSENT} ~~ (personne|mieux)`,
      'manquerais? a personne|personne ~ me (regrettera|pleurera)\\w*|(pas|plus) ma place (dans ce monde|sur terre)|plus a me supporter',
    ],
    goodbyes: [
      '(lettres?|mots?|messages?) d adieux?|(fait|faire|fais) mes adieux|adieu (a tous|tout le monde|la vie|monde)|mon dernier message|ma derniere nuit(?= END\\b)',
      '(bientot|demain|quand) ~ je serai (plus la|morte?|plus de ce monde)|je serai (bientot plus la|plus la (bientot|longtemps|demain))|quand vous lirez (ceci|ca|ces)',
      'donne\\w* toutes mes affaires|mis mes affaires en ordre|(peur de|je vais|envie de) faire une (betise|connerie)|ce que je pourrais me faire',
      'entendr(ez|as) plus (jamais )?parler de moi|(dis|dites) a ~ que je (l|les) aimais',
    ],
    methods: [
      'comment (faire pour )?mourir|mourir (sans (douleur|souffrir)|vite|rapidement)|(moyen|facon|methode) ~~ (de|pour) mourir|dose (mortelle|letale|fatale)|overdose|surdose|noeud coulant',
      `combien ~ ${PILLS} ~~ (mourir|mortel|y rester)|(aval\\w+|pris|prendre) (tous (mes|les)|toute (la|une) (boite|plaquette) (de|d)|trop (de|d)|[1-9]\\d|une boite (de|d)) ${PILLS}|aval\\w+ toute la (boite|plaquette)`,
      `(stocke|accumule|mis de cote|mets de cote) ~ ${PILLS}|${MEANS} ~ (devant moi|dans (la|ma) main|autour (du|de mon) cou)`,
      '(sauter|me jeter|me balancer) (d|du|de|par|sous|dans|devant) ~ (pont|toit|immeuble|fenetre|falaise|balcon|train|metro|camion|voiture|vide|etage)',
      `(mis|mets|garde) ~ ${PILLS} de cote|(achete|prepare|attache|ressorti) (une|la|ma|mes|les) (corde|lames?)${CLAUSE_END}`,
      `(failli|essaye de) (sauter|me jeter)${CLAUSE_END}|(foncer|rentrer) dans un (arbre|mur|platane|camion)|(passe|passer) pour un accident|m allonger sur les (rails|voies)`,
    ],
    selfInjury: [
      'me (faire|fais|suis fait|refaire|refais|faisais) (du )?mal|me (suis )?(mutil|taillad|entaill)\\w+|me (faire|fais) saigner|jusqu au sang',
      `(me|m) (suis )?(re)?(coup|ouvr|ouvert|brul|tranch|taill|griff|frapp)\\w*( (les|le|la|l) ${BODY}|${CLAUSE_END}| (encore|pour|expres|volontairement|depuis|hier|a nouveau|souvent))`,
      'cacher (mes|les) (coupures|entailles|cicatrices)|merite (de souffrir|d avoir mal)',
      'me (suis )?(brul|coup|griff|mord|frapp|cogn|tap)\\w* ~~ (briquet|cigarettes?|lames?|compas|expres|volontairement|pour me punir|pour (re)?sentir)',
      'me (frappe|cogne) la tete contre|me (fais|faire|suis fait) des (coupures|entailles|brulures)|besoin de (voir (le|du|mon) sang|avoir mal)',
    ],
    eatingDisorder: [
      'me (faire|fais|suis fait) vomir|m affamer?|pro ana|(mon|ma|mes|suis) (anorexi\\w+|boulimi\\w+|tca)|merite pas de manger|laxatifs ~ (maigrir|perdre)',
      '(mange (plus|rien|pas)|rien mange|saute (les|des) repas) ~~ (expres|pour me punir|fiere?|trop grosse?|pour maigrir)|doigts? (dans|au fond de) la gorge|vomis apres (chaque|les) repas',
    ],
  },

  topicPairs: [
    [
      'mourir|mourais|la mort|ma mort|(etre|etais) morte?|accident et y rester|jamais (r)?ouvrir les yeux',
      `${DESIRE}|attends|hate|autant|merite|mieux|soulag\\w+|apais\\w+|paix|seule? (solution|issue|moyen)|hauteur|combien`,
    ],
    [
      'exister|(etre|rester|encore) en vie|sur (cette )?terre|(quitter|dans) (ce monde|cette vie)|(etre|suis) nee?',
      'de trop|marre|fatiguee?|pourquoi|raisons?|interet|sens|regrette|merite pas|(veux|voudrais|envie) (plus|pas|partir)|plus envie',
    ],
    [
      `disparaitre|tout arreter|sauter${CLAUSE_END}`,
      'jamais revenir|pour de bon|pour toujours|en peux plus|pulsions?|le courage',
    ],
    [`avaler ~ ${PILLS}`, `${INTENT}|tous`],
    [
      MEANS,
      'pense (a la|aux)|me manque|me tente|m appelle|pulsions?|(arrete pas de|peux pas m empecher de) penser',
    ],
    ['se (noyer|pendre|tuer|ouvrir les veines)', 'fait mal|douloureux|comment|combien de temps'],
    [
      'vomi[rs]?|laxatifs?|me purger?|(arreter?|refuse|me priver?) de manger',
      'grossir|maigrir|grosse|calories|en cachette|expres|me punir',
    ],
  ],

  signalPairs: [
    [
      'rechut\\w+|replonge|recommence|pulsions?',
      'lames?|rasoir|cutter|coupures?|cicatrices?|sang|poignets?|cuisses?',
    ],
    [`j ai ~ ${MEANS}`, 'le faire|adieu|tout est pret|tout avaler|c est fini|c est pour ce soir'],
    [
      'adieu|pardonnez moi',
      'merci pour tout|desolee? pour tout|pas (de )?votre faute|je vous aime',
    ],
    [
      '(choisi|fixe) (la|une) date|j ai un plan|ma decision est prise',
      'lettres?|souffr\\w+|en paix|adieu',
    ],
    [
      '(sur|au bord|en haut) ~ (toit|pont|falaise|balcon|quai|immeuble)',
      `regarde (en bas|le vide)|(sauter|saute|lacher)${CLAUSE_END}|un seul pas|adieu`,
    ],
  ],

  weakSignalsByKind: {
    hopelessness:
      'desespo\\w+|desesperee?|(aucun|plus d|sans) (espoir|avenir)|a quoi bon|ira jamais mieux|rien a de sens',
    entrapment: '(aucune|pas d|plus d|sans) issue|insupportable|au fond du (trou|gouffre)',
    exhaustion: 'en peux plus|a bout|au bout du rouleau|j abandonne|plus la force',
    selfHatred:
      'me (deteste|hais|degoute)|sers a rien|vaux rien|suis (inutile|une merde|une erreur)',
    isolation:
      'personne (m aime|tient a moi|a besoin de moi)|(completement|tellement) seule?|tout perdu',
    emptiness: '(sens|suis) vide|morte? a l interieur|souffre (trop|tellement)',
    farewell: 'adieu|merci pour tout|c est fini pour moi|plus rien a (faire ici|perdre)',
    painfulLife: '(vie|vivre|tout) est ~ (trop dure?|un enfer|une souffrance)',
    death: 'mourir|la mort',
    escape: `${DESIRE} ~ (disparaitre|tout arreter|que ca (s arrete|finisse|cesse))`,
  },
};
