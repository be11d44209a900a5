<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#f3f5f9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14171e" />
    <title>Tutti · Privacy · Gizlilik</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/privacy.css" />
  </head>
  <body>
    <main>
      <article id="en" lang="en">
        <header>Tutti <a href="#tr" lang="tr">Türkçe</a></header>
        <h1>Privacy</h1>
        <p>
          Tutti is a songbook and live-show app for bands. It has no ads, analytics or tracking. Its
          data is stored with Google Firebase, which also keeps technical logs of connections, such
          as IP addresses.
        </p>

        <h2>If you are in a band</h2>
        <ul>
          <li><b>Your account:</b> your email address and sign-in details.</li>
          <li>
            <b>Hidden from your bandmates:</b> your settings, private notes, and your own transpose
            and capo for each song.
          </li>
          <li>
            <b>Shared with your band:</b> your name, instrument and role, and the band’s songs,
            setlists, shows and tip details.
          </li>
          <li><b>On your device:</b> a copy for offline use, removed when you sign out.</li>
          <li>
            <b>Shown to guests</b> while the guest window is open: the band’s name, the venue, set
            names, song titles, artists and polls. With tipping on, they can also see the payment
            link, IBAN and account name. They never see lyrics, chords or notes.
          </li>
        </ul>

        <h2>If you are a guest</h2>
        <ul>
          <li>
            <b>What you send:</b> your requests, the name you choose to add, your votes, and each
            tip’s amount, reference and status. The band sees these and keeps them with the show.
            Other guests see only vote totals.
          </li>
          <li>
            <b>In your browser:</b> your language and a random identifier. We store a hash of the
            identifier, different at every show, to limit votes, requests and tips and to show you
            your own. There is no account and no cookie.
          </li>
          <li>
            <b>Payments</b> go straight to the band. Tutti never sees your card or bank details.
          </li>
        </ul>

        <h2>Deleting your data</h2>
        <ul>
          <li>
            <b>Members:</b> choose Delete account in Settings. This removes your account, profile,
            settings, private notes and membership. The band keeps its songs and setlists.
          </li>
          <li>
            <b>Bands:</b> when the last member leaves, the band is deleted with all its data,
            including what guests sent.
          </li>
          <li>
            <b>Guests:</b> clear this site’s data in your browser. That removes the identifier, so
            what you sent is no longer tied to your browser. It stays with the band until the band
            is deleted.
          </li>
        </ul>
      </article>

      <article id="tr" lang="tr">
        <header>Tutti <a href="#en" lang="en">English</a></header>
        <h1>Gizlilik</h1>
        <p>
          Tutti, müzik grupları için bir repertuvar ve sahne uygulamasıdır. Reklam, analiz ya da
          takip içermez. Veriler Google Firebase’de saklanır; Firebase, IP adresi gibi teknik
          bağlantı kayıtlarını da tutar.
        </p>

        <h2>Grup üyesiysen</h2>
        <ul>
          <li><b>Hesabın:</b> e-posta adresin ve giriş bilgilerin.</li>
          <li>
            <b>Grup arkadaşlarının görmedikleri:</b> ayarların, özel notların, her şarkı için kendi
            transpoze ve kapo seçimin.
          </li>
          <li>
            <b>Grubunla paylaşılanlar:</b> adın, enstrümanın ve rolün; grubun şarkıları,
            setlistleri, konserleri ve bahşiş bilgileri.
          </li>
          <li><b>Cihazında:</b> çevrimdışı kullanım için bir kopya. Çıkış yapınca silinir.</li>
          <li>
            <b>Seyircilerin gördükleri:</b> seyirci sayfası açıkken grubun adı, mekân, set ve şarkı
            adları, sanatçılar ve oylamalar. Bahşiş açıksa ödeme bağlantısını, IBAN’ı ve alıcı adını
            da görebilirler. Sözleri, akorları ve notları hiçbir zaman görmezler.
          </li>
        </ul>

        <h2>Seyirciysen</h2>
        <ul>
          <li>
            <b>Gönderdiklerin:</b> isteklerin, yazdıysan adın, oyların ve her bahşişin tutarı,
            referansı ve durumu. Grup bunları görür ve konserle birlikte saklar. Diğer seyirciler
            yalnızca toplam oyları görür.
          </li>
          <li>
            <b>Tarayıcında:</b> dil seçimin ve rastgele bir kimlik. Oy, istek ve bahşiş sayısını
            sınırlamak ve gönderdiklerini sana göstermek için bu kimliğin her konserde değişen bir
            özetini (hash) saklarız. Hesap da çerez de yoktur.
          </li>
          <li><b>Ödemeler</b> doğrudan gruba gider. Tutti kart ya da banka bilgilerini görmez.</li>
        </ul>

        <h2>Verilerini silmek</h2>
        <ul>
          <li>
            <b>Üyeler:</b> Ayarlar’da Hesabı sil’e dokun. Hesabın, profilin, ayarların, özel
            notların ve üyeliğin silinir. Şarkılar ve setlistler grupta kalır.
          </li>
          <li>
            <b>Gruplar:</b> son üye ayrılınca grup, seyircilerin gönderdikleri dahil tüm verileriyle
            silinir.
          </li>
          <li>
            <b>Seyirciler:</b> tarayıcında bu sitenin verilerini temizle. Kimlik silinir ve
            gönderdiklerinin tarayıcınla bağı kalmaz. Gönderdiklerin, grup silinene kadar grupta
            kalır.
          </li>
        </ul>
      </article>
    </main>
  </body>
</html>
