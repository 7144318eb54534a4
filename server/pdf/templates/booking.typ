// One booking. bookingDocument.js builds `data`.

#import "common.typ": *
#show: branded-document.with(subtitle: "Booking details", title: data.reference)

#let tone = status-tones.at(data.status)
#let cancellation = data.cancellation

#let notice(title, message) = panel(fill: tone.background, text(fill: tone.foreground, {
  semibold(title)
  if message != none [\ #message]
}))

#let name-with-detail(item) = [#semibold(item.name) \ #caption(item.detail)]

// `rows` are (label, amount) pairs, which precede the emphasized total.
#let totals(rows, total-label, total-amount) = block(breakable: false, inset: (x: 8pt), grid(
  columns: (1fr, auto, auto),
  column-gutter: 40pt,
  row-gutter: 10pt,
  align: (left, bottom + left, bottom + right),
  ..for (label, amount) in rows { ([], text(fill: colors.text-muted, label), tabular(amount)) },
  [], semibold(size: 11pt, total-label), money(total-amount),
))

#v(8pt)
#grid(
  columns: (1fr, auto),
  column-gutter: 16pt,
  stack(
    spacing: 10pt,
    text(size: 17pt, weight: "bold", data.hotelName),
    [#text(fill: colors.rating, "★" * data.hotelStars) #text(fill: colors.text-muted)[· #data.hotelAddress]],
    [#text(fill: colors.text-muted)[Booked by] #semibold(data.agencyName)],
  ),
  box(
    fill: tone.background,
    radius: 50%,
    inset: (x: 11pt, y: 7pt),
    semibold(fill: tone.foreground, data.statusLabel),
  ),
)
#v(4pt)

#panel(grid(
  columns: (1fr, 1fr, 1fr, auto),
  labeled-value([Check-in], data.checkIn),
  labeled-value([Check-out], data.checkOut),
  labeled-value([Stay], data.stay),
  labeled-value([Booked on], data.bookingDate),
))

#if data.status == "pending" {
  notice([Not confirmed], [The room and the price are not held. Nothing has been charged.])
}
#if cancellation != none {
  notice([Cancelled on #cancellation.time], if cancellation.reason != "" [Reason: #cancellation.reason])
}

= Guests #h(1fr) #caption(weight: "regular", data.guestCount)

#grid(
  columns: (1fr, 1fr),
  column-gutter: 16pt,
  row-gutter: 13pt,
  ..data.guests.map(guest => grid.cell(breakable: false, name-with-detail(guest))),
)

= Price #h(1fr) #caption(weight: "regular")[Amounts in #data.currency]

#{
  set table.cell(breakable: false)
  table(
    columns: (1fr, auto, auto, auto, auto),
    align: (left, right, right, right, right),
    inset: (x, _) => (left: if x == 0 { 8pt } else { 20pt }, rest: 8pt),
    fill: (_, y) => if y == 0 { colors.brand-tint },
    stroke: (_, y) => if y > 0 { (bottom: divider-stroke) },
    table.header(
      ..([Item], [Unit price], [Units], [Quantity], [Line total]).map(semibold.with(size: 8pt, fill: colors.brand)),
    ),
    ..for line in data.priceLines {
      (
        name-with-detail(line),
        tabular(line.unitPrice),
        tabular[#line.units],
        tabular[#line.quantity],
        semibold(tabular(line.lineTotal)),
      )
    },
  )
}

#totals((([Room total], data.roomTotal), ([Add-on total], data.addOnTotal)), [Grand total], data.grandTotal)

#block(breakable: false, width: 100%, above: 22pt)[
  = Cancellation policy

  #data.policy
  #if data.deadline != none [\ #text(fill: colors.text-muted, data.deadline)]
]

#if cancellation != none {
  let explanation = if not cancellation.isDebited [
    The booking was never confirmed, so nothing was charged.
  ] else if cancellation.refundAmount == none [
    Our staff have yet to set the refund.
  ] else [
    Refunds are credited to the agency wallet.
  ]
  let rows = if cancellation.refundAmount == none {
    (([Refund], [Awaited]),)
  } else {
    (([Penalty], cancellation.penalty), ([Refund], cancellation.refundAmount))
  }

  block(breakable: false, above: 16pt, stroke: (top: divider-stroke), inset: (top: 16pt), grid(
    columns: (1fr, 1fr),
    [= Refund
      #explanation],
    totals(rows, [Net charged], cancellation.chargedAmount),
  ))
}
