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

export function createSpanishTerms(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'Qué es Garbí',
      paragraphs: [
        'Garbí alquila motos eléctricas por minutos en Barcelona. Recoges la moto en un aparcamiento colaborador y la devuelves en cualquiera de ellos. Estas condiciones son el contrato entre tú y la empresa que gestiona Garbí («nosotros»). Las aceptas al enviarnos tu carné.',
        ...listDetails({
          Empresa: facts.operatorLegalName,
          NIF: facts.operatorTaxId,
          Domicilio: facts.operatorAddress,
          Correo: facts.operatorEmail,
          Teléfono: facts.supportPhone,
        }),
      ],
    },
    {
      heading: 'Quién puede conducir',
      paragraphs: [
        `Para reservar necesitas tener ${MINIMUM_AGE} años o más, una domiciliación activa y un carné de conducir en vigor de la clase ${facts.licenceCategories} que hayamos aprobado. En España, el carné B solo permite llevar una moto de 125 cc cuando tiene ${CATEGORY_B_MINIMUM_YEARS} años de antigüedad.`,
        'Tu cuenta es personal: solo puedes conducir tú y no debes compartir los enlaces de acceso. Si cambias tu nombre, tu fecha de nacimiento o tu carné, los revisamos de nuevo antes de que puedas reservar. No puedes conducir con el carné suspendido o retirado.',
      ],
    },
    {
      heading: 'Reservas',
      paragraphs: [
        `El alquiler depende de las motos que aparecen disponibles en el mapa y del horario de cada aparcamiento. No ofrecemos motos con menos del ${MIN_RESERVABLE_BATTERY_PCT}\u00A0% de batería. La autonomía indicada es una estimación.`,
        `Una reserva te guarda la moto durante ${RESERVATION_MINUTES} minutos. Es gratis, aunque la canceles o la dejes caducar. Solo puedes tener una reserva o un viaje a la vez.`,
      ],
    },
    {
      heading: 'Inicio del viaje',
      paragraphs: [
        `Para empezar debes estar a ${MAX_START_DISTANCE_METERS} m o menos del aparcamiento y permitir que la app use tu ubicación. El viaje empieza cuando la moto confirma que está desbloqueada. Si no se desbloquea, puedes cancelar gratis; a los ${UNLOCK_WINDOW_MINUTES} minutos lo cancelamos nosotros.`,
        'Revisa la moto y los dos cascos antes de desenchufarla. Si falta algo o hay algún daño, no conduzcas y avísanos desde Ayuda. Si no llegas a desenchufar la moto, no pagas nada.',
      ],
    },
    {
      heading: 'Conducción',
      paragraphs: [
        'Tú y tu acompañante debéis llevar casco y respetar las normas de circulación. No conduzcas bajo los efectos del alcohol o las drogas, no compitas, no circules fuera de vías asfaltadas y no prestes ni manipules la moto.',
        'La zona de circulación abarca Barcelona, Sabadell, Sant Cugat, el aeropuerto y las vías que los unen. Si sales de ella, la app te avisa y debes volver; no detenemos la moto. Conserva batería suficiente para llegar a un aparcamiento.',
      ],
    },
    {
      heading: 'Fin del viaje',
      paragraphs: [
        'Aparca en la plaza Garbí de un aparcamiento colaborador, enchufa la moto, guarda los cascos y la llave y finaliza en la app. No se puede finalizar un viaje fuera de un aparcamiento ni con la moto desenchufada.',
        `Si la moto permanece ${AUTOMATIC_FINISH_MINUTES} minutos enchufada en un aparcamiento, finalizamos el viaje por ti. Si algo te impide finalizar, como un cargador averiado, contáctanos y fijaremos la hora en que terminó el viaje.`,
      ],
    },
    {
      heading: 'Precios',
      paragraphs: [
        `Conducir cuesta ${facts.minutePrice} por minuto, con el ${VAT_PERCENT}\u00A0% de IVA, la electricidad, el mantenimiento y el seguro a terceros incluidos. El seguro a todo riesgo es opcional y añade ${facts.fullCoverPrice} por minuto.`,
        'Pagas desde el desbloqueo hasta que enchufas la moto por última vez, paradas incluidas, redondeando al minuto siguiente. Se aplican los precios que ves al reservar.',
      ],
    },
    {
      heading: 'Pago',
      paragraphs: [
        `Cobramos cada viaje mediante adeudo directo SEPA. El recibo que te enviamos por correo anuncia el cargo, y aceptas un preaviso de ${PRE_NOTIFICATION_DAYS} días naturales. Puedes pedir el reembolso a tu banco en las 8 semanas siguientes al cargo, pero eso no cancela lo que debas.`,
        'Si tu banco rechaza o devuelve un cargo, no podrás reservar hasta que vuelvas a tener una domiciliación activa. Entonces cobraremos lo pendiente, sin recargo.',
        'Puedes reclamar el cargo de un viaje una vez, desde su resumen. Si aún no se ha enviado al banco, queda a la espera de nuestra decisión. Si hemos cobrado de más, te devolvemos la diferencia.',
      ],
    },
    {
      heading: 'Seguro y accidentes',
      paragraphs: [
        'El seguro a terceros cubre las lesiones y los daños que causes a otras personas. Si solo tienes esta cobertura, pagas los daños de la moto de los que seas responsable.',
        `Con el seguro a todo riesgo, que eliges antes de cada viaje, pagas como máximo ${facts.fullCoverExcess} por esos daños. Este límite no se aplica a los daños intencionados, ni si conduces sin un carné válido o bajo los efectos del alcohol o las drogas, ni si dejas conducir a otra persona.`,
        'Si tienes un accidente, ponte a salvo y llama al 112 si hay heridos. Toma los datos de la otra parte y comunícanos cuanto antes cualquier accidente, robo o avería.',
        ...listDetails({ Aseguradora: facts.insurerName, Póliza: facts.insurancePolicyNumber }),
      ],
    },
    {
      heading: 'Multas y peajes',
      paragraphs: [
        'Las multas, los peajes y los gastos de grúa derivados de tu viaje corren de tu cuenta. Cuando una autoridad nos pregunta quién conducía, la ley nos obliga a identificarte.',
      ],
    },
    {
      heading: 'Baja',
      paragraphs: [
        'Puedes eliminar tu cuenta desde Perfil cuando quieras y sin coste, siempre que no tengas un viaje en curso ni pagos pendientes.',
      ],
    },
    {
      heading: 'Cambios, reclamaciones y ley aplicable',
      paragraphs: [
        'Las condiciones vigentes están siempre en la app. Un cambio nunca afecta a una reserva o un viaje ya iniciados.',
        'Para cualquier consulta o reclamación, escríbenos desde Ayuda. Se aplica la ley española y puedes acudir a las autoridades de consumo o a los tribunales de tu domicilio. Nada en estas condiciones limita tus derechos como persona consumidora.',
      ],
    },
  ];
  return { title: 'Condiciones de uso', sections };
}
