import {
  AUTOMATIC_FINISH_MINUTES,
  CATEGORY_B_MINIMUM_YEARS,
  MAX_START_DISTANCE_METERS,
  MIN_RESERVABLE_BATTERY_PCT,
  MINIMUM_AGE,
  PRE_NOTIFICATION_DAYS,
  RESERVATION_MINUTES,
  UNLOCK_WINDOW_MINUTES,
  VAT_PERCENT,
  type LegalDocument,
} from '@garbi/shared';
import { listDetails, type LegalFacts } from '../../legal-facts';

export function createCatalanTerms(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'Què és Garbí',
      paragraphs: [
        'Garbí lloga motos elèctriques per minuts a Barcelona. Reculls la moto en un aparcament col·laborador i la tornes a qualsevol d’aquests aparcaments. Aquestes condicions són el contracte entre tu i l’empresa que gestiona Garbí («nosaltres»). Les acceptes quan ens envies el carnet.',
        ...listDetails({
          Empresa: facts.operatorLegalName,
          NIF: facts.operatorTaxId,
          Domicili: facts.operatorAddress,
          Correu: facts.operatorEmail,
          Telèfon: facts.supportPhone,
        }),
      ],
    },
    {
      heading: 'Qui pot conduir',
      paragraphs: [
        `Per reservar has de tenir ${MINIMUM_AGE} anys o més, una domiciliació activa i un carnet de conduir en vigor de la classe ${facts.licenceCategories} que hàgim aprovat. A Espanya, el carnet B només permet portar una moto de 125 cc quan té ${CATEGORY_B_MINIMUM_YEARS} anys d’antiguitat.`,
        'El teu compte és personal: només pots conduir tu i no has de compartir els enllaços d’accés. Si canvies el nom, la data de naixement o el carnet, els tornem a revisar abans que puguis reservar. No pots conduir amb el carnet suspès o retirat.',
      ],
    },
    {
      heading: 'Reserves',
      paragraphs: [
        `El lloguer depèn de les motos que apareixen disponibles al mapa i de l’horari de cada aparcament. No oferim motos amb menys del ${MIN_RESERVABLE_BATTERY_PCT}\u00A0% de bateria. L’autonomia indicada és una estimació.`,
        `Una reserva et guarda la moto durant ${RESERVATION_MINUTES} minuts. És gratuïta, encara que la cancel·lis o la deixis caducar. Només pots tenir una reserva o un viatge alhora.`,
      ],
    },
    {
      heading: 'Inici del viatge',
      paragraphs: [
        `Per començar has de ser a ${MAX_START_DISTANCE_METERS} m o menys de l’aparcament i permetre que l’app faci servir la teva ubicació. El viatge comença quan la moto confirma que està desbloquejada. Si no es desbloqueja, pots cancel·lar de franc; al cap de ${UNLOCK_WINDOW_MINUTES} minuts el cancel·lem nosaltres.`,
        'Revisa la moto i els dos cascos abans de desendollar-la. Si hi falta res o hi ha algun dany, no condueixis i avisa’ns des d’Ajuda. Si no arribes a desendollar la moto, no pagues res.',
      ],
    },
    {
      heading: 'Conducció',
      paragraphs: [
        'Tu i qui t’acompanyi heu de portar casc i respectar les normes de circulació. No condueixis sota els efectes de l’alcohol o les drogues, no competeixis, no circulis fora de vies asfaltades i no deixis la moto a ningú ni la manipulis.',
        'La zona de circulació abasta Barcelona, Sabadell, Sant Cugat, l’aeroport i les vies que els uneixen. Si en surts, l’app t’avisa i hi has de tornar; no aturem la moto. Conserva prou bateria per arribar a un aparcament.',
      ],
    },
    {
      heading: 'Final del viatge',
      paragraphs: [
        'Aparca a la plaça Garbí d’un aparcament col·laborador, endolla la moto, desa els cascos i la clau i finalitza a l’app. No es pot finalitzar un viatge fora d’un aparcament ni amb la moto desendollada.',
        `Si la moto queda ${AUTOMATIC_FINISH_MINUTES} minuts endollada en un aparcament, finalitzem el viatge per tu. Si alguna cosa t’impedeix finalitzar, com ara un carregador avariat, contacta amb nosaltres i fixarem l’hora en què va acabar el viatge.`,
      ],
    },
    {
      heading: 'Preus',
      paragraphs: [
        `Conduir costa ${facts.minutePrice} per minut, amb el ${VAT_PERCENT}\u00A0% d’IVA, l’electricitat, el manteniment i l’assegurança a tercers inclosos. L’assegurança a tot risc és opcional i hi afegeix ${facts.fullCoverPrice} per minut.`,
        'Pagues des del desbloqueig fins que endolles la moto per última vegada, aturades incloses, arrodonint al minut següent. S’apliquen els preus que veus quan reserves.',
      ],
    },
    {
      heading: 'Pagament',
      paragraphs: [
        `Cobrem cada viatge mitjançant un càrrec directe SEPA. El rebut que t’enviem per correu anuncia el càrrec, i acceptes un preavís de ${PRE_NOTIFICATION_DAYS} dies naturals. Pots demanar-ne el reemborsament al teu banc durant les 8 setmanes següents, però això no cancel·la el que deguis.`,
        'Si el teu banc rebutja o retorna un càrrec, no podràs reservar fins que tornis a tenir una domiciliació activa. Aleshores cobrarem l’import pendent, sense recàrrec.',
        'Pots reclamar el càrrec d’un viatge una vegada, des del seu resum. Si encara no s’ha enviat al banc, queda a l’espera de la nostra decisió. Si hem cobrat de més, et tornem la diferència.',
      ],
    },
    {
      heading: 'Assegurança i accidents',
      paragraphs: [
        'L’assegurança a tercers cobreix les lesions i els danys que causis a altres persones. Si només tens aquesta cobertura, pagues els danys de la moto dels quals siguis responsable.',
        `Amb l’assegurança a tot risc, que tries abans de cada viatge, pagues com a màxim ${facts.fullCoverExcess} per aquests danys. Aquest límit no s’aplica als danys intencionats, ni si condueixes sense un carnet vàlid o sota els efectes de l’alcohol o les drogues, ni si deixes conduir una altra persona.`,
        'Si tens un accident, posa’t en un lloc segur i truca al 112 si hi ha ferits. Pren les dades de l’altra part i comunica’ns com més aviat millor qualsevol accident, robatori o avaria.',
        ...listDetails({ Asseguradora: facts.insurerName, Pòlissa: facts.insurancePolicyNumber }),
      ],
    },
    {
      heading: 'Multes i peatges',
      paragraphs: [
        'Les multes, els peatges i les despeses de grua derivades del teu viatge van a càrrec teu. Quan una autoritat ens pregunta qui conduïa, la llei ens obliga a identificar-te.',
      ],
    },
    {
      heading: 'Baixa',
      paragraphs: [
        'Pots eliminar el compte des de Perfil quan vulguis i sense cost, sempre que no tinguis cap viatge en curs ni pagaments pendents.',
      ],
    },
    {
      heading: 'Canvis, reclamacions i llei aplicable',
      paragraphs: [
        'Les condicions vigents sempre són a l’app. Un canvi no afecta mai una reserva o un viatge ja iniciats.',
        'Per a qualsevol consulta o reclamació, escriu-nos des d’Ajuda. S’aplica la llei espanyola i pots adreçar-te a les autoritats de consum o als tribunals del teu domicili. Res d’aquestes condicions no limita els teus drets com a persona consumidora.',
      ],
    },
  ];
  return { title: 'Condicions d’ús', sections };
}
