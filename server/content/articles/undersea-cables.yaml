slug: undersea-cables
title: The internet lives at the bottom of the sea
source: news
cefr: B2
publishedAt: '2027-01-09'
paragraphs:
  - >-
    We talk about keeping our photos in the cloud, as if the internet floated somewhere above our
    heads, but the reality is considerably wetter. Well over 95% of the data that travels between
    continents goes through cables on the ocean floor, and satellites carry only a tiny share.
  - >-
    There are more than five hundred of these cables, and together they stretch for over a million
    kilometres. You might expect them to be enormous, but in deep water a typical one is about as
    thick as a garden hose. Most of that thickness is insulation and protection, while the
    messages themselves travel as pulses of light along a few glass fibres, each roughly as thin
    as a human hair.
  - >-
    The idea goes back much further than the internet. The first telegraph cable across the
    Atlantic was completed in 1858, and it was celebrated as a miracle, even though a short
    greeting from Queen Victoria took about sixteen hours to send. Within weeks the cable had
    broken down for good, so the engineers went back to the drawing board, finally establishing a
    reliable connection in 1866.
  - >-
    Cables still fail surprisingly often, with somewhere between 150 and 200 faults in an average
    year. Sharks tend to get the blame, but they are almost entirely innocent, and the vast
    majority of the damage comes down to fishing equipment and ships’ anchors. Earthquakes and
    underwater landslides account for a smaller proportion, and although deliberate sabotage makes
    headlines, it remains comparatively rare and notoriously difficult to prove.
  - >-
    When a cable snaps, a specialised ship sets off to track down the fault. The crew drags a hook
    along the seabed, hauls the damaged ends on board and joins the fibres to a fresh section.
    Depending on the weather and the paperwork, the job can take anything from several days to
    several months.
  - >-
    The chances are that you have never noticed any of this, because traffic is simply redirected
    along another route. Not every country has that luxury. In January 2022, a volcanic eruption
    cut the only international cable serving Tonga, and the Pacific nation was largely cut off for
    about five weeks. Banking was disrupted, and anxious families overseas struggled to find out
    whether their relatives had survived.
  - >-
    That is why governments have started to take these unglamorous wires seriously. Nobody can
    keep an eye on a million kilometres of seabed, so the most practical defence is to build
    alternative routes and follow some old-fashioned advice: don’t put all your eggs in one
    basket.
